import { randomUUID } from 'node:crypto';

import { DEFAULT_PREFERENCES, DEFAULT_VIEW } from '@core/contract/settings';

import { boxOf } from './support/Fingers';
import { audioOf } from './support/music';
import { expect, test } from './support/test';

/** From a drill screen, and back to it. */
const editView = (phone, ...taps) =>
  phone.tap('More', 'Views', 'Edit Standard', ...taps, 'Back', 'Back');

const sizeOf = (part, property) =>
  part.evaluate(
    (element, name) => parseFloat(getComputedStyle(element)[name]),
    property,
  );

test('a view sets which neighbors show and how they are labeled', async ({
  phone,
  band,
  show,
}) => {
  const captions = phone.field.marks('caption');
  const leader = await band.admit({ role: 'leader', performerLabel: 'T3' });
  const [view] = (await leader.api.sync()).views;
  await leader.api.putView(view.id, { ...view, nearestN: 3 });
  await phone.enter(leader, show, 'Field View');

  await editView(phone, 'Nearest', 'Decrease neighbors shown', 'Both');
  await expect(captions).toHaveText(['F F1', 'T T10']);
  expect(await phone.field.labels()).toEqual(['F1', 'T10', 'T3']);

  await editView(phone, 'Symbol');
  await expect(captions).toHaveText(['F', 'T']);

  await editView(phone, 'None');
  expect(await phone.field.labels()).toEqual(['T3']);
});

test('a view sets the hand, the symbol size and the text size', async ({
  phone,
  student,
  show,
}) => {
  const textDp = () => sizeOf(phone.text(/^Side 1:/).first(), 'fontSize');
  const markDp = () => sizeOf(phone.field.marks('dot-mark'), 'height');
  await phone.enter(student, show, 'My Coordinate Sheet');
  await phone.isOn('Coordinate Sheet');
  const sheetText = await textDp();
  await phone.tap(/^Set 1/);
  const [mark, text] = [await markDp(), await textDp()];

  await editView(
    phone,
    'Left hand',
    'Increase symbol size',
    'Increase symbol size',
    'Increase text size',
  );

  for (const [title, next] of [
    ['Set 1', 'Count Follower'],
    ['Starting spot', 'Coordinate Sheet'],
  ]) {
    await phone.isOn(title);
    expect([await markDp(), await textDp()]).toEqual([mark * 1.5, text * 1.25]);
    expect((await boxOf(phone.control('Play'))).left).toBeLessThan(20);
    await phone.tap('More', next);
  }
  await phone.isOn('Coordinate Sheet');
  expect(await textDp()).toBe(sheetText * 1.25);
});

test('views are duplicated, renamed and deleted, up to 10 with one active', async ({
  phone,
  student,
}) => {
  const active = phone.front.getByRole('radio', { checked: true });
  for (const name of 'ABCDEFGH') {
    await student.api.putView(randomUUID(), {
      ...DEFAULT_VIEW,
      name,
      active: false,
    });
  }
  await phone.signIn(student);
  await phone.tap(
    'Settings',
    /^Views/,
    'Edit Standard',
    'Left hand',
    'Duplicate',
  );
  await phone.isOn('Standard 2');
  await phone.tap('Rename view');
  await phone.fill({ 'View name': 'Game day' });
  await phone.tap('Save', 'Back', /^Game day/);

  await expect(active).toHaveText([/^Game day\s*Left hand layout/]);
  await expect(phone.front.getByRole('radio')).toHaveCount(10);
  await expect(phone.control('New view')).toBeDisabled();

  await phone.tap('Edit Game day', 'Delete', 'Delete view');
  await expect(active).toHaveText([/^Standard/]);
  await expect(phone.control('New view')).toBeEnabled();
});

test('perspective, wording, grid lines and keep-awake take effect', async ({
  phone,
  student,
  show,
}) => {
  const body = phone.page.locator('body');
  await phone.enter(student, show, 'Drill Book View');
  await phone.sees('Performer side', 'Side 1: 4 steps inside 40');
  await expect(phone.field.marks('step-grid')).toBeVisible();
  await expect(body).toHaveAttribute('data-awake');

  await phone.tap(
    'More',
    'Preferences',
    'Director side',
    /^From/,
    /^Grid lines/,
    /^Keep screen awake/,
    'Back',
  );

  await phone.sees('Side 1: 4 steps from 40, toward 45', 'Director side');
  const here = await phone.field.placeOf('dot-mark');
  const next = await phone.field.placeOf('next-mark');
  expect(next.y, 'backfield is up').toBeLessThan(here.y);
  await expect(phone.field.marks('step-grid')).toHaveCount(0);
  await expect(body).not.toHaveAttribute('data-awake');
});

test('a negative audio offset lands count 1 that long before its music', async ({
  phone,
  student,
  show,
}) => {
  await student.api.putPreferences({
    ...DEFAULT_PREFERENCES,
    audioOffsetMs: -200,
  });
  await phone.page.clock.install();
  await phone.enter(student, show, 'Field View');
  await expect.poll(() => audioOf(phone)).toMatchObject({ loaded: true });
  await phone.stopClock();
  await phone.tap('Play');

  await phone.page.clock.fastForward(500 + 199);
  await phone.isAt('Set 2, count 1 of 16');
  expect(await audioOf(phone)).toMatchObject({ playing: false });
  await phone.page.clock.fastForward(1);
  expect(await audioOf(phone)).toMatchObject({ playing: true });
});

test('views and preferences set offline follow the user to a second phone', async ({
  phone,
  newPhone,
  student,
  show,
}) => {
  await phone.signIn(student);
  await phone.sees('Ready offline');
  phone.setNetwork('offline');
  await phone.tap(
    'Settings',
    /^Preferences/,
    /^From/,
    'Increase audio offset',
    'Back',
  );
  await phone.tap(/^Views/, 'New view', 'None', 'Use this view');
  await phone.sees('In use');

  phone.setNetwork('none');
  await phone.tap('Back', 'Back', 'Back', 'Refresh');
  await expect
    .poll(() => student.api.sync())
    .toMatchObject({
      preferences: { audioOffsetMs: 20 },
      views: [{ active: false }, { active: true }],
    });

  const second = await newPhone();
  await second.enter(student, show);
  await second.sees('Side 1: 4 steps from 40, toward 45');
  await second.tap('Field View');
  expect(await second.field.labels()).toEqual(['T3']);
});
