import { randomUUID } from 'node:crypto';

import { DEFAULT_VIEW } from '@core/contract/settings';
import { range } from '@core/lists';

import { signUp } from './support/people';
import { onEachStore } from './support/servers';

onEachStore(server => {
  let user;
  beforeEach(async () => {
    user = await signUp(server);
  });
  const views = async () => (await user.call('GET /sync')).views;
  const save = ({ id = randomUUID(), ...fields } = {}) =>
    user.status(`PUT /views/${id}`, { ...DEFAULT_VIEW, ...fields });

  test('views keep their order, and exactly one is active', async () => {
    const [standard] = await views();
    const oneHanded = {
      ...DEFAULT_VIEW,
      id: randomUUID(),
      name: 'Right hand',
      layout: 'oneRight',
      fontScale: 1.25,
    };
    await save(oneHanded);
    await save({ ...standard, name: 'Renamed', active: false });
    expect(await views()).toEqual([
      { ...standard, name: 'Renamed', active: false },
      oneHanded,
    ]);

    for (const { id } of [oneHanded, oneHanded, standard]) {
      await user.call(`DELETE /views/${id}`);
      expect(await views()).toEqual([{ ...standard, name: 'Renamed' }]);
    }
  });

  test('the eleventh view is refused, even when all are sent at once', async () => {
    const statuses = await Promise.all(range(2, 11).map(() => save()));
    expect(statuses.sort()).toEqual([...Array(9).fill(204), 409]);
    const saved = await views();
    expect(saved.filter(view => view.active)).toHaveLength(1);
    expect(await save({ ...saved[9], name: 'Still editable' })).toBe(204);
  });

  test("nobody changes another user's view by knowing its id", async () => {
    const [own] = await views();
    const other = await signUp(server);
    await other.call(`PUT /views/${own.id}`, { ...own, name: 'Taken' });
    await other.call(`DELETE /views/${own.id}`);
    expect(await views()).toEqual([own]);
  });

  test('preferences follow the user, within their ranges', async () => {
    const preferences = {
      perspective: 'director',
      wording: 'from',
      gridLines: false,
      audioOffsetMs: -120,
      keepAwake: false,
    };
    await user.call('PUT /preferences', preferences);
    expect(
      await user.status('PUT /preferences', {
        ...preferences,
        audioOffsetMs: 9000,
      }),
    ).toBe(400);
    expect((await user.call('GET /sync')).preferences).toEqual(preferences);
  });
});
