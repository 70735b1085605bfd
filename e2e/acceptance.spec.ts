import { closer, opener, picture, RE_EXPORT, textFile } from './support/drill';
import { boxOf, centerOf, gap } from './support/Fingers';
import { audioOf, playToCountOne } from './support/music';
import { drawStroke, notesOnServer } from './support/notes';
import { expect, shows, test } from './support/test';

const NO_DRILL = 'No drill yet. Ask your director to add the show.';

test('check 1: new ensemble', async ({ phone }) => {
  await phone.launch();
  await phone.signUp('Dana');
  await phone.fill({ 'Ensemble name': 'Valley Regiment' });
  await phone.tap('Create ensemble');

  await phone.sees('Drill Library', 'Valley Regiment', NO_DRILL);
  await phone.tap('Settings');
  await phone.sees('Director');
});

test('check 2: import', async ({ phone, band }) => {
  await phone.signIn(band.director);
  await phone.pick('Add file', [opener(), closer()]);
  await phone.tap('Open show');

  await shows(phone.control(/Embers Opener/), 'Sets 1–6 · m. 1–15');
  await shows(phone.control(/Embers Closer/), 'Sets 7–9 · m. 16–17');
  await phone.tap('Back');
  await phone.sees('Embers', /^2 songs · \w{3} \d+, \d{4}$/, 'Ready offline');
  expect(await band.director.api.shows()).toMatchObject([{ status: 'ready' }]);
});

test('check 3: bad file', async ({ phone, band }) => {
  await phone.signIn(band.director);
  await phone.pick('Add file', [textFile('Memo.3da')]);

  await phone.sees('Memo', 'Failed', RE_EXPORT);
  expect(await band.director.api.shows()).toMatchObject([{ status: 'failed' }]);
});

test('check 4: student scope', async ({ phone, student, show }) => {
  const picker = phone.control(/^(Performer T3|Pick a performer)$/);
  await phone.enter(student, show);
  await phone.sees('T3 at set 1');
  await expect(picker).toHaveCount(0);

  await phone.tap('Field View');
  const { B7, T3 } = await phone.field.dots();
  await phone.fingers.tap(B7);
  await phone.page.waitForTimeout(700);
  await phone.isOn('Field');
  await expect(picker).toHaveCount(0);

  await phone.fingers.tap(T3);
  await phone.isOn('T3 · Trumpet');
  await phone.tap('Close', 'More');
  await phone.sees('Go to a set');
  await expect(picker).toHaveCount(0);
});

test('check 5: leader access', async ({ phone, band, show }) => {
  const leader = await band.admit({ role: 'leader', performerLabel: 'T2' });
  await phone.enter(leader, show, 'Performer T2', 'B7', 'Drill Book View');

  await phone.isOn('Set 1');
  await phone.sees(
    'Side 2: 2 steps outside 45',
    '8 steps behind front sideline',
  );
  await phone.tap('Next set');
  await phone.sees('Side 2: 2 steps outside 40', '16 to 5');
});

test('check 6: step size', async ({ phone, student, show }) => {
  await phone.enter(student, show, 'My Coordinate Sheet');

  const row = phone.control(/^Set 2 · A · 16 counts/);
  await shows(row, '8 to 5');
  await expect(row).toContainText(
    'Midway, count 8 · Side 1: 4 steps inside 40 · 6 steps in front of front hash',
  );
});

test('check 7: crossing', async ({ phone, student, show }) => {
  await phone.enter(student, show, 'Drill Book View', 'Next set');
  await phone.sees('Set 2 · A', 'Side 1: 4 steps inside 40');
  await phone.tap('Next set');

  await shows(phone.part('crossings'), 'count 4', 'Side 1 40');
  await expect(phone.field.marks('crossing-mark')).toHaveText(['4']);
  const onThe40 = await phone.field.pointAt(-16, 30);
  expect(gap(await phone.field.placeOf('crossing-mark'), onThe40)).toBeLessThan(
    1,
  );
});

test('check 8: playback sync', async ({ phone, student, show }) => {
  const startMs = 16 * 500;
  await phone.enter(student, show, 'Field View', 'Next set', 'Next set');

  const landing = await playToCountOne(phone);

  expect(landing).toMatchObject({
    place: 'Set 3, count 1 of 8',
    playing: true,
  });
  expect(Math.abs(landing.positionMs - startMs)).toBeLessThanOrEqual(50);
  await expect
    .poll(async () => (await audioOf(phone)).positionMs)
    .toBeGreaterThan(startMs + 100);
});

test('check 9: perspective', async ({ phone, band, show }) => {
  const { field } = phone;
  const leader = await band.admit({ role: 'leader', performerLabel: 'T3' });
  await phone.enter(leader, show, 'Field View');
  const before = await field.dots();

  await phone.tap('Performer side. Flip');
  await phone.sees('Director side');
  const after = await field.dots();

  // The director has side 2 on the right and the front sideline at the bottom.
  expect(after.B7.x).toBeGreaterThan(after.T2.x);
  expect(after.B7.y).toBeGreaterThan(after.T2.y);
  for (const label of ['T2', 'T10', 'F1', 'B7', 'B8']) {
    expect(after[label].x - after.T3.x).toBeCloseTo(
      before.T3.x - before[label].x,
      0,
    );
    expect(after[label].y - after.T3.y).toBeCloseTo(
      before.T3.y - before[label].y,
      0,
    );
    expect(gap(await centerOf(phone.text(label)), after[label])).toBeLessThan(
      25,
    );
  }
  const side1Forty = field.marks('x-line-name').getByText('40').first();
  expect((await centerOf(side1Forty)).x).toBeCloseTo(after.T2.x, 0);

  const texts = phone.part('field').getByText(/\w/);
  expect(new Set(await field.turnsOf(texts))).toEqual(new Set([0]));
});

test('check 10: personal note', async ({ phone, newPhone, student, show }) => {
  async function expectTheNote(on, status) {
    await shows(on.part('note'), 'Guide left', status);
    await expect(on.control('Photo 1').locator('img')).toHaveJSProperty(
      'naturalWidth',
      80,
    );
    await expect(on.field.marks('stroke')).toHaveCount(1);
  }
  await phone.page.clock.install();
  await phone.enter(student, show, 'Notes', 'Add a note');
  await phone.fill({ Note: 'Guide left' });
  await phone.pick('Library', [await picture('Form.png')]);
  await phone.tap('Draw on the field');
  await drawStroke(phone);
  phone.setNetwork('offline');
  await phone.tap('Done', 'Save note');
  await phone.sees('Waiting to sync');

  await phone.launch();
  await phone.openShow(show);
  await phone.tap('Notes');
  await expectTheNote(phone, 'Waiting to sync');
  expect(await notesOnServer(student)).toEqual([]);

  phone.setNetwork('none');
  await phone.skipToNextSync();
  await phone.sees('Synced');
  const second = await newPhone();
  await second.enter(student, show, 'Notes');
  await expectTheNote(second, 'Synced');
});

test('check 11: custom view', async ({ phone, student, show }) => {
  await phone.enter(student, show, 'Field View');
  expect(await phone.field.labels()).toEqual([
    'B7',
    'B8',
    'F1',
    'T10',
    'T2',
    'T3',
  ]);
  expect((await boxOf(phone.control('Play'))).right).toBeLessThan(300);

  await phone.tap(
    'More',
    'Views',
    'New view',
    'Right hand',
    'Section',
    'Use this view',
    'Back',
    'Back',
  );

  await phone.isOn('Field');
  for (const name of [
    'Previous set',
    'Play',
    'Next set',
    'Book',
    'Flip the field',
    'More',
  ]) {
    expect((await boxOf(phone.control(name))).right, name).toBeGreaterThan(370);
  }
  expect(await phone.field.labels()).toEqual(['T10', 'T2', 'T3']);
});

test('check 12: delete', async ({ phone, newPhone, band, student, show }) => {
  const studentPhone = await newPhone();
  await studentPhone.signIn(student);
  await studentPhone.sees(show.title, 'Ready offline');

  await phone.signIn(await band.admit({ role: 'staff' }));
  await phone.tap('Delete Embers', 'Delete show');
  await phone.sees(NO_DRILL);

  await studentPhone.tap('Refresh');
  await studentPhone.sees(NO_DRILL);
  expect(await band.director.api.shows()).toEqual([]);
});
