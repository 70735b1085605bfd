import { uploadOf } from '@dev/demo/people';

import { opener, OPENER_MOVES, RE_EXPORT, textFile } from './support/drill';
import { leaveNote, writeNote } from './support/notes';
import { expect, shows, test } from './support/test';

const [intoSet2, intoSet3, ...laterMoves] = OPENER_MOVES;
const withNewSet3 = opener({
  moves: [
    intoSet2,
    { counts: 8, paths: { T3: [[8, -12, 38]] } },
    intoSet3,
    ...laterMoves,
  ],
});
/** Set 3 was on count 24. That leaves set 2 on count 16 and the next on count 36. */
const withoutSet3 = opener({
  moves: [
    intoSet2,
    { counts: 20, paths: { T3: [[20, -32, 30]] } },
    ...laterMoves.slice(1),
  ],
});
const withSet3Moved = opener({
  moves: [
    intoSet2,
    { ...intoSet3, paths: { T3: [[8, -18, 28]] } },
    ...laterMoves,
  ],
});
const MOVED_FROM_SET_3 =
  'Moved here from the old set 3, which a rewrite removed.';

/** The director, who marches T3, picks a new export for the opener. */
async function preview(phone, { director }, show, file) {
  const { member } = await director.api.sync();
  await director.api.changeMember(member.id, { performerLabel: 'T3' });
  await phone.enter(director, show, 'Edit songs and music', /^Embers Opener/);
  await phone.pick(/^Replace with a rewrite/, [file]);
}

const apply = phone => phone.tap('Replace the drill', 'Back', 'Open show');

async function rewriteElsewhere({ director: { api } }, show, file) {
  const { songs } = await api.summary(show.id);
  const { id } = await api.previewRewrite(
    show.id,
    songs[0].id,
    uploadOf([file]),
  );
  await api.applyRewrite(show.id, id);
}

test('a set inserted in the middle renumbers the rest, and a note follows its form', async ({
  phone,
  band,
  show,
}) => {
  await leaveNote(band.director, show, 4, 'Breathe in the hold');
  await preview(phone, band, show, withNewSet3);
  await phone.sees(/^Sets added\s*3$/, /^Sets gone\s*None$/);
  await apply(phone);
  await phone.sees('2 songs · 10 sets');

  await phone.tap('My Coordinate Sheet');
  await shows(phone.control(/^Set 3/), 'New set');
  await phone.tap(/^Set 5 · B/, 'Notes, 1 of yours');
  await phone.sees('Notes on set 5', 'Breathe in the hold');
  await expect(phone.text(/^Moved here/)).toHaveCount(0);
});

test('a note on a removed set moves to the nearest one and says so', async ({
  phone,
  band,
  show,
}) => {
  await leaveNote(band.director, show, 3, 'Watch the 40');
  await preview(phone, band, show, withoutSet3);
  await phone.sees(/^Sets added\s*None$/, /^Sets gone\s*3$/);
  await apply(phone);
  await phone.sees('2 songs · 8 sets');

  await phone.tap('Notes', /^Set 2 1 note/);
  await shows(phone.part('note'), 'Watch the 40', MOVED_FROM_SET_3);
});

test('a relabeled performer is reported, and no link moves', async ({
  phone,
  newPhone,
  band,
  student,
  show,
}) => {
  await preview(phone, band, show, opener({ relabel: { T3: 'T4' } }));
  await phone.sees(
    /^Labels added\s*T4$/,
    /^Labels gone\s*T3$/,
    /^Theo is linked to T3, which this drill no longer has/,
  );
  await apply(phone);

  const studentPhone = await newPhone();
  await studentPhone.enter(student, show);
  await studentPhone.sees("T3 isn't in this song. Ask your director.");
});

test('an identical file marks nothing as changed', async ({
  phone,
  band,
  show,
}) => {
  await preview(phone, band, show, opener());
  await phone.sees('0 of 6', /^Sets added\s*None$/, /^Sets gone\s*None$/);
  await apply(phone);

  await phone.tap('Back');
  await phone.openShow(show);
  await phone.tap('My Coordinate Sheet');
  await expect(phone.control(/^Set \d/)).toHaveCount(6);
  await expect(phone.text(/^(Changed|New set)/)).toHaveCount(0);
});

test('a broken file and a declined rewrite both leave the old drill whole', async ({
  phone,
  band,
  show,
}) => {
  await preview(phone, band, show, textFile('Embers Opener.3da'));
  await expect(phone.front.getByRole('alert')).toContainText(RE_EXPORT);
  await phone.pick(/^Replace with a rewrite/, [withoutSet3]);
  await phone.tap('Keep the old drill', 'Back');

  await phone.sees('Sets 1–6 · m. 1–15 · with music');
  expect(await band.director.api.shows()).toEqual([show]);
});

test('a student sees the old coordinate beside the new one', async ({
  phone,
  band,
  student,
  show,
}) => {
  const was =
    'Changed. Was Side 1: 4 steps inside 35 · 2 steps behind front hash';
  await rewriteElsewhere(band, show, withSet3Moved);
  await phone.enter(student, show);
  await phone.sees('Changed: 3 and 4');

  await phone.tap('My Coordinate Sheet');
  await shows(phone.control(/^Set 3/), was);
  await phone.tap(/^Set 3/);
  await shows(
    phone.part('coordinate'),
    'Side 1: 2 steps outside 40',
    'On front hash',
    was,
  );
});

test('a note queued offline finds its place in the new drill', async ({
  phone,
  band,
  student,
  show,
}) => {
  await phone.page.clock.install();
  await phone.enter(student, show, 'Notes', 'Next set', 'Next set');
  phone.setNetwork('offline');
  await writeNote(phone, 'Watch the 40');
  await phone.sees('Notes on set 3', 'Waiting to sync');

  await rewriteElsewhere(band, show, withoutSet3);
  phone.setNetwork('none');
  await phone.tap('Back');
  await phone.skipToNextSync();
  await phone.sees('2 songs · 8 sets', 'T3 at set 3');

  await phone.tap(/Embers Opener/, /^Set 2/, 'Notes, 1 of yours');
  await shows(phone.part('note'), 'Watch the 40', MOVED_FROM_SET_3, 'Synced');
});
