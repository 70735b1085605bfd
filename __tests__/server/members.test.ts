import { drill } from './support/files';
import { newDirector, refusal, signUp } from './support/people';
import { onEachStore } from './support/servers';

onEachStore(server => {
  let director;
  beforeEach(async () => {
    director = await newDirector(server);
  });
  const join = (user, inviteCode = director.inviteCode) =>
    user.send('POST /ensembles/join', { inviteCode });
  const change = ({ member }, body) =>
    director.send(`PATCH /members/${member.id}`, body);

  describe('an ensemble', () => {
    test('is made once by a request that is sent twice', async () => {
      const user = await signUp(server);
      const create = () =>
        user.call('POST /ensembles', { name: "O'Neil; Guard", kind: 'indoor' });
      const [first, second] = await Promise.all([create(), create()]);
      expect(first).toMatchObject({
        name: "O'Neil; Guard",
        inviteCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
      });
      expect(second).toEqual(first);
    });

    test('is joined by a code in any case, and shows nothing to one who waits', async () => {
      await director.addShow();
      const user = await signUp(server);
      const { body } = await join(
        user,
        ` ${director.inviteCode.toLowerCase()} `,
      );
      expect(body).toMatchObject({
        name: 'Pride of Testing',
        inviteCode: null,
      });
      expect(await user.call('GET /sync')).toMatchObject({
        member: { role: 'pending' },
        ensemble: body,
        drillFiles: [],
      });
    });

    test('takes only its newest invite code', async () => {
      const { inviteCode } = await director.call('POST /ensembles/invite-code');
      const user = await signUp(server);
      expect((await join(user)).status).toBe(404);
      expect((await join(user, inviteCode)).status).toBe(200);
    });

    test('can be joined from the waiting list of another, but not from its ranks', async () => {
      const rival = await newDirector(server);
      expect((await join(await rival.admit('pending'))).status).toBe(200);
      expect((await join(await rival.admit('student'))).status).toBe(409);
      expect((await join(rival)).status).toBe(409);
      expect(await rival.call('GET /members')).toHaveLength(2);
    });

    test('made by mistake is left behind, but not while it has drill', async () => {
      const loner = await newDirector(server);
      const show = await loner.addShow();
      expect(await join(loner)).toMatchObject(
        refusal(409, /Delete its shows first/),
      );
      await loner.call(`DELETE ${show.path}`);
      expect((await join(loner)).status).toBe(200);
      expect((await join(await signUp(server), loner.inviteCode)).status).toBe(
        404,
      );
    });

    test('keeps its last director', async () => {
      expect((await change(director, { role: 'staff' })).status).toBe(409);
      expect(
        await director.status(`DELETE /members/${director.member.id}`),
      ).toBe(409);
    });

    test('keeps one of two directors who step down at once', async () => {
      const statuses = await Promise.all(
        [director, await director.admit('director')].map(each =>
          each.status(`PATCH /members/${each.member.id}`, { role: 'staff' }),
        ),
      );
      expect(statuses.sort()).toEqual([200, 409]);
    });
  });

  describe('members', () => {
    test('are listed with those who wait first', async () => {
      await director.admit('student', null, 'Yara');
      await director.admit('staff', null, 'Xavier');
      const waiting = await director.admit('pending', null, 'Zoe');
      const members = await director.call('GET /members');
      expect(members.map(member => member.name)).toEqual([
        'Zoe',
        null,
        'Xavier',
        'Yara',
      ]);
      expect(members[0].email).toBe(waiting.email);
    });

    test('are linked as typed before there is drill, and as the cast spells it after', async () => {
      const student = await director.admit('student');
      const linked = async performerLabel =>
        (await change(student, { performerLabel })).body.performerLabel;
      expect(await linked(' t 3 ')).toBe('t 3');
      await director.addShow();
      expect(await linked(' t 3 ')).toBe('T3');
      expect(
        (await director.admit('student', 't3')).member.performerLabel,
      ).toBe('T3');
      expect((await change(student, { role: 'leader' })).body).toMatchObject({
        role: 'leader',
        performerLabel: 'T3',
      });
      expect(await linked(null)).toBeNull();
    });

    test('can be linked to a label from any show', async () => {
      await director.addShow();
      await director.addShow([drill({ labels: ['T10', 'T3'] })]);
      const cast = await director.call('GET /performers');
      expect(cast.map(entry => entry.label)).toEqual(['B7', 'T3', 'T4', 'T10']);
      expect(cast[0]).toEqual({ label: 'B7', section: 'B' });
    });
  });
});
