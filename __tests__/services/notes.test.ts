import { namesIn } from './support/disk';
import { drill, photo, picked, widthsOf } from './support/files';
import { until } from './support/phone';
import { offline, phoneOf, rehearsal, server } from './support/world';

const diagram = {
  strokes: [
    {
      points: [
        [80, 28],
        [84.25, 30],
      ],
      color: '#cc0000',
      width: 4,
    },
  ],
};

/** Does something after the server has taken a note, and before the phone hears of it. */
function duringNextSend(phone, work) {
  const { putNote } = phone.app.api;
  jest
    .spyOn(phone.app.api, 'putNote')
    .mockImplementationOnce(async (...sent) => {
      const answer = await putNote(...sent);
      await work();
      return answer;
    });
}

describe('a note', () => {
  it('goes out by itself', async () => {
    const { phone, show, student } = await rehearsal();
    await phone.write(show, 'Guide right');
    await until(phone.app.notes.entries, ([entry]) => !entry.unsent);
    expect((await student.api.sync()).notes).toMatchObject([
      { text: 'Guide right' },
    ]);
  });

  it('written offline outlasts a restart with its photos and diagram, and then syncs', async () => {
    const { phone, show, student } = await rehearsal();
    const photos = [await photo(31), await photo(32)];
    await offline(phone, async () => {
      await phone.write(show, 'Guide right', { photos, diagram });
      photos.forEach(({ uri }) => URL.revokeObjectURL(uri));
      await phone.launch();
    });
    expect(phone.entries).toMatchObject([
      { unsent: 'save', problem: null, note: { diagram } },
    ]);
    expect(await widthsOf(await phone.photosOf('Guide right'))).toEqual([
      31, 32,
    ]);

    await phone.sync();
    const second = await phoneOf(student);
    expect(second.entries).toMatchObject([
      { note: { diagram, setId: show.sets[1].id } },
    ]);
    expect(await widthsOf(await second.photosOf('Guide right'))).toEqual([
      31, 32,
    ]);
  });

  it('takes no seventh photo', async () => {
    const { phone, show } = await rehearsal();
    const photos = Array(7).fill(await photo(31));
    await expect(phone.write(show, 'Album', { photos })).rejects.toThrow(
      'A note holds up to 6 photos.',
    );
    expect(namesIn(phone.disk.files, 'jpg')).toEqual([]);
  });

  it('has its photos from the moment that a running sync can find it', async () => {
    const { phone, show } = await rehearsal();
    let found;
    phone.app.notes.entries.subscribe(() => (found ??= phone.photosOf('New')));
    await phone.write(show, 'New', { photos: [await photo(31)] });
    await phone.sync();
    expect(await widthsOf(await found)).toEqual([31]);
  });

  it('is saved even if a photo that it no longer has cannot be removed', async () => {
    const { phone, show } = await rehearsal();
    await offline(phone, async () => {
      await phone.write(show, 'Old', { photos: [await photo(31)] });
      phone.stores.files.remove = () => Promise.reject(new Error('EBUSY'));
      await phone.app.notes.save({
        ...phone.draftOf('Old'),
        text: 'New',
        photos: [],
      });
    });
    expect(phone.texts).toEqual(['New']);
  });

  it.each([
    ['edited', phone => phone.edit('First', 'Second'), ['Second']],
    ['deleted', phone => phone.erase('First'), []],
  ])(
    'that is %s while it is being sent ends up so',
    async (_, change, texts) => {
      const { phone, show, student } = await rehearsal();
      await offline(phone, () => phone.write(show, 'First'));
      duringNextSend(phone, () => change(phone));
      await phone.sync();
      await phone.sync();
      expect(phone.texts).toEqual(texts);
      expect((await phoneOf(student)).texts).toEqual(texts);
    },
  );
});

describe('the queue', () => {
  it('is not blocked by notes that are refused', async () => {
    const { phone, show, student } = await rehearsal();
    await offline(phone, async () => {
      await phone.write(show, 'Forbidden');
      await phone.write(show, 'Bad photo', { photos: [picked('No picture')] });
      await phone.write(show, 'Fine');
    });
    server.fail('refused', new RegExp(phone.entry('Forbidden').note.id));
    await phone.sync();
    expect((await phoneOf(student)).texts).toEqual(['Fine']);
    expect(phone.entry('Forbidden').problem).toBe(
      "You don't have permission to do that.",
    );
    expect(phone.entry('Bad photo')).toMatchObject({
      unsent: 'save',
      problem: expect.stringMatching(/photo|picture/),
    });

    server.mend();
    await phone.sync();
    expect(phone.entry('Forbidden')).toMatchObject({
      unsent: null,
      problem: null,
    });
  });

  it('gets further with each try on a signal that carries one photo at a time', async () => {
    const { phone, show } = await rehearsal();
    const photos = await Promise.all([31, 32, 33].map(photo));
    await offline(phone, () => phone.write(show, 'Album', { photos }));
    let uploads = 0;
    server.fail(
      'offline',
      ({ route }) => /photos/.test(route) && ++uploads % 2 === 0,
    );
    await expect(phone.sync()).rejects.toThrow("You're offline");
    await expect(phone.sync()).rejects.toThrow("You're offline");
    await phone.sync();
    expect(phone.entry('Album').unsent).toBeNull();
    expect(phone.entry('Album').note.photos).toHaveLength(3);
  });

  it('waits quietly while the member is not admitted', async () => {
    const { phone, show, student, changeStudent } = await rehearsal();
    await changeStudent({ role: 'pending' });
    await phone.write(show, 'Kept');
    await phone.sync();
    expect(phone.entries).toMatchObject([{ unsent: 'save', problem: null }]);
    await changeStudent({ role: 'student' });
    await phone.sync();
    expect((await phoneOf(student)).texts).toEqual(['Kept']);
  });
});

describe('across a rewrite', () => {
  const withoutSet3 = drill([-20, -15, 0, 10]);

  it('notes follow their sets, sent or queued, and say so where the set is gone', async () => {
    const { phone, show, rewrite } = await rehearsal();
    await phone.write(show, 'Sent on 3', { setId: show.sets[2].id });
    await phone.sync();
    await offline(phone, async () => {
      await phone.write(show, 'Queued on 3', { setId: show.sets[2].id });
      await phone.write(show, 'Queued on 5', { setId: show.sets[4].id });
    });
    const setIds = (await rewrite([withoutSet3])).map(set => set.id);
    await phone.sync();

    const { setId, movedFromSet } = phone.entry('Sent on 3').note;
    expect(setIds.slice(1, 3)).toContain(setId);
    expect(movedFromSet).toBe('3');
    expect(phone.entry('Queued on 3').note).toMatchObject({
      setId,
      movedFromSet,
    });
    expect(phone.entry('Queued on 5').note).toMatchObject({
      setId: setIds[3],
      movedFromSet: null,
    });
  });

  it('a note that moves while it is in the editor stays where it moved', async () => {
    const { phone, show, rewrite } = await rehearsal();
    await phone.write(show, 'Old', { setId: show.sets[2].id });
    await phone.sync();
    const draft = phone.draftOf('Old');
    const sets = await rewrite([withoutSet3]);
    await phone.sync();
    await offline(phone, () => phone.app.notes.save({ ...draft, text: 'New' }));
    expect(sets.map(set => set.id)).toContain(phone.entry('New').note.setId);
  });
});
