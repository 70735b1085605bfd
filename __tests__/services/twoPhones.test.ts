import { photo, widthsOf } from './support/files';
import {
  DAY_MS,
  MINUTE_MS,
  offline,
  pass,
  phoneOf,
  rehearsal,
  server,
} from './support/world';

/** One student's phone and tablet, both holding the note "First". */
async function twoPhones(photos = []) {
  const { phone, show, student } = await rehearsal();
  await phone.write(show, 'First', { photos });
  await phone.sync();
  return { phone, tablet: await phoneOf(student), show };
}

async function editOffline(phone, text) {
  pass(5 * MINUTE_MS);
  await offline(phone, () => phone.edit(phone.texts[0], text));
  pass(5 * MINUTE_MS);
}

/** Syncs each in turn and then the first again, and gives the notes that each then has. */
async function textsAfterSync(first, second) {
  for (const each of [first, second, first]) {
    await each.sync();
  }
  return [first.texts, second.texts];
}

describe.each([
  ['first', textsAfterSync],
  ['last', (phone, tablet) => textsAfterSync(tablet, phone)],
])('a phone that syncs %s', (_, sync) => {
  describe.each([
    ['is right', 0, 0, 0],
    ['is a day fast', 1, 1, 1],
    ['is a day slow', -1, -1, -1],
    ['is set ahead before its edit', 0, 1, 1],
    ['is set back before its edit', 0, -1, -1],
    ['is put right after its edit', 1, 1, 0],
  ])('and whose clock %s', (__, atLastSync, atEdit, atNextSync) => {
    it('wins with the later edit, and loses with the earlier', async () => {
      const { phone, tablet } = await twoPhones();
      for (const [earlier, later] of [
        [tablet, phone],
        [phone, tablet],
      ]) {
        phone.clockAheadMs = atLastSync * DAY_MS;
        await phone.sync();
        phone.clockAheadMs = atEdit * DAY_MS;
        await editOffline(earlier, 'Earlier');
        await editOffline(later, 'Later');
        phone.clockAheadMs = atNextSync * DAY_MS;
        expect(await sync(phone, tablet)).toEqual([['Later'], ['Later']]);
      }
    });
  });

  it('brings no deleted note back with its edit', async () => {
    const { phone, tablet } = await twoPhones();
    await offline(tablet, () => tablet.erase('First'));
    await tablet.launch();
    expect(tablet.texts).toEqual([]);
    await editOffline(phone, 'Edited');
    expect(await sync(phone, tablet)).toEqual([[], []]);
    expect([...phone.entries, ...tablet.entries]).toEqual([]);
  });
});

it.each([3650, -3650])(
  'a clock that is %d days off for one edit neither loses nor freezes the note',
  async days => {
    const { phone, tablet } = await twoPhones();
    phone.clockAheadMs = days * DAY_MS;
    await editOffline(phone, 'Second');
    phone.clockAheadMs = 0;
    expect(await textsAfterSync(phone, tablet)).toEqual([
      ['Second'],
      ['Second'],
    ]);
    await tablet.edit('Second', 'Third');
    expect(await textsAfterSync(tablet, phone)).toEqual([['Third'], ['Third']]);
  },
);

it('a note that the other phone deletes during an edit is saved as a new one', async () => {
  const { phone, tablet } = await twoPhones();
  const draft = phone.draftOf('First');
  await tablet.erase('First');
  await textsAfterSync(tablet, phone);
  await phone.app.notes.save({ ...draft, text: 'Typed' });
  expect(await textsAfterSync(phone, tablet)).toEqual([['Typed'], ['Typed']]);
});

it('the later edit brings back a photo that the earlier one removed', async () => {
  const { phone, tablet } = await twoPhones([await photo(31)]);
  await tablet.app.notes.save({ ...tablet.draftOf('First'), photos: [] });
  await tablet.sync();
  await editOffline(phone, 'Later');
  await textsAfterSync(phone, tablet);
  expect(await widthsOf(await tablet.photosOf('Later'))).toEqual([31]);
});

it('a photo that cannot be fetched holds up no other, and outlasts an edit', async () => {
  const { phone, tablet, show } = await twoPhones();
  await tablet.write(show, 'Album', {
    photos: [await photo(31), await photo(32)],
  });
  await tablet.sync();
  server.fail('refused', new RegExp(tablet.entry('Album').note.photos[0]));
  await expect(phone.sync()).rejects.toThrow('permission');
  expect(await phone.photosOf('Album')).toEqual([null, expect.any(Buffer)]);

  server.mend();
  await phone.edit('Album', 'Edited');
  await textsAfterSync(phone, tablet);
  expect(await widthsOf(await phone.photosOf('Edited'))).toEqual([31, 32]);
});
