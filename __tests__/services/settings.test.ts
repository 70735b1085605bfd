import { randomUUID } from 'node:crypto';

import { DEFAULT_PREFERENCES, DEFAULT_VIEW } from '@core/contract/settings';
import { range } from '@core/lists';

import { offline, phoneOf, rehearsal, server } from './support/world';

const LIMIT = 'You can keep up to 10 views. Delete one first.';

const viewNamed = (phone, name) =>
  phone.settings.views.find(view => view.name === name);
const add = (phone, name, fields) =>
  phone.app.settings.saveView({
    ...DEFAULT_VIEW,
    id: randomUUID(),
    name,
    active: false,
    ...fields,
  });
const change = (phone, name, fields) =>
  phone.app.settings.saveView({ ...viewNamed(phone, name), ...fields });
const remove = (phone, name) =>
  phone.app.settings.removeView(viewNamed(phone, name).id);
const prefer = (phone, fields) => phone.app.settings.changePreferences(fields);
/** The views' names, with a star on each that is active. */
const listOf = phone =>
  phone.settings.views.map(({ name, active }) => (active ? `*${name}` : name));

async function twoPhones(...viewNames) {
  const { phone, student } = await rehearsal();
  await Promise.all(viewNames.map(name => add(phone, name)));
  await phone.sync();
  return { phone, tablet: await phoneOf(student) };
}

describe('views and preferences', () => {
  it('change offline, outlast a restart and follow the user', async () => {
    const { phone, tablet } = await twoPhones();
    const expectChanges = each => {
      expect(listOf(each)).toEqual(['Standard', '*Thumb']);
      expect(viewNamed(each, 'Thumb').layout).toBe('oneRight');
      expect(each.settings.preferences).toEqual({
        ...DEFAULT_PREFERENCES,
        wording: 'from',
        audioOffsetMs: -80,
      });
    };
    await offline(phone, async () => {
      await add(phone, 'View 2', { layout: 'oneRight' });
      await change(phone, 'View 2', { name: 'Thumb', active: true });
      await Promise.all([
        prefer(phone, { wording: 'from' }),
        prefer(phone, { audioOffsetMs: -80 }),
      ]);
      expectChanges(await phone.launch());
    });
    for (const each of [phone, tablet]) {
      await each.sync();
      expectChanges(each);
    }
  });

  it('keep what each of two phones changed', async () => {
    const { phone, tablet } = await twoPhones('Stands');
    await offline(phone, async () => {
      await change(phone, 'Standard', { name: 'Usual' });
      await prefer(phone, { gridLines: false });
    });
    await change(tablet, 'Standard', { fontScale: 1.5 });
    await change(tablet, 'Stands', { active: true });
    await prefer(tablet, { keepAwake: false });
    for (const each of [tablet, phone, tablet]) {
      await each.sync();
    }
    expect(listOf(tablet)).toEqual(['Usual', '*Stands']);
    expect(viewNamed(tablet, 'Usual').fontScale).toBe(1.5);
    expect(tablet.settings.preferences).toMatchObject({
      gridLines: false,
      keepAwake: false,
    });
    expect(phone.settings).toEqual(tablet.settings);
  });

  it('stay in the queue while the server refuses the user', async () => {
    const { phone, tablet } = await twoPhones();
    await offline(phone, () => add(phone, 'Stands'));
    server.fail('refused', /views/);
    await expect(phone.sync()).rejects.toThrow('permission');
    server.mend();
    await phone.sync();
    await tablet.sync();
    expect(listOf(tablet)).toEqual(['*Standard', 'Stands']);
  });

  it('take no value that would spoil the queue', async () => {
    const { phone } = await rehearsal();
    await offline(phone, async () => {
      await add(phone, 'Stands');
      await expect(change(phone, 'Stands', { name: ' ' })).rejects.toThrow(
        'Name this view.',
      );
    });
    expect(listOf(await phone.launch())).toEqual(['*Standard', 'Stands']);
  });
});

describe('views', () => {
  it('have exactly one active, down to the last', async () => {
    const { phone, tablet } = await twoPhones('Stands', 'Home');
    await offline(phone, async () => {
      await change(phone, 'Home', { active: true });
      expect(listOf(phone)).toEqual(['Standard', 'Stands', '*Home']);
      await remove(phone, 'Home');
      expect(listOf(phone)).toEqual(['*Standard', 'Stands']);
      await remove(phone, 'Standard');
      await remove(phone, 'Stands');
    });
    await phone.sync();
    await tablet.sync();
    expect([listOf(phone), listOf(tablet)]).toEqual([['*Stands'], ['*Stands']]);
  });

  it('stay deleted when another phone had edited them', async () => {
    const { phone, tablet } = await twoPhones('Stands');
    await offline(phone, () => change(phone, 'Stands', { active: true }));
    await remove(tablet, 'Stands');
    await tablet.sync();
    await phone.sync();
    expect(listOf(phone)).toEqual(['*Standard']);
  });

  it('stop at 10, on one phone and between two, and the refusal blocks nothing', async () => {
    const { phone, tablet } = await twoPhones(...range(2, 9).map(String));
    await offline(phone, async () => {
      await add(phone, 'Tenth here', { active: true });
      await expect(add(phone, 'Eleventh')).rejects.toThrow(LIMIT);
      await prefer(phone, { gridLines: false });
    });
    await add(tablet, 'Tenth there');
    await tablet.sync();
    await expect(phone.sync()).rejects.toThrow(LIMIT);
    await tablet.sync();
    expect(listOf(phone)).toEqual([
      '*Standard',
      ...range(2, 9).map(String),
      'Tenth there',
    ]);
    expect(tablet.settings.preferences.gridLines).toBe(false);
  });
});
