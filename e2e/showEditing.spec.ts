import {
  closer,
  floorShow,
  opener,
  openerMusic,
  picture,
} from './support/drill';
import { playToCountOne } from './support/music';
import { expect, shows, test } from './support/test';

const EDIT = 'Edit songs and music';

test('a show and its songs are renamed and reordered', async ({
  phone,
  band,
  show,
}) => {
  await phone.enter(band.director, show, EDIT, 'Rename show');
  await phone.fill({ Title: 'Wildfire' });
  await phone.tap('Save', /^Embers Closer/, 'Rename song');
  await phone.fill({ Title: 'Sparks' });
  await phone.tap('Save', 'Back', 'Move Sparks up');
  await expect(phone.control('Move Sparks up')).toBeDisabled();
  await phone.tap('Open show');

  await phone.isOn('Wildfire');
  await expect(phone.control(/Sets \d/)).toHaveText([
    /^1Sparks/,
    /^2Embers Opener/,
  ]);
});

test('attached music plays from where its start and tempos put a set', async ({
  phone,
  band,
}) => {
  await phone.enter(
    band.director,
    await band.upload([opener()]),
    EDIT,
    /^Embers Opener/,
  );
  await phone.pick(/^Attach music/, [openerMusic('Rehearsal.wav')]);
  await shows(phone.control(/^Replace music/), 'Rehearsal.wav');

  await phone.tap(/^Count 1 in the music/);
  await phone.fill({ 'Seconds from the start of the recording': '1.5' });
  await phone.tap('Save', /^Set 3/);
  await phone.fill({ 'Beats per minute': '1600' });
  await phone.tap('Save');
  await phone.sees('Enter a tempo from 20 to 400.');
  await phone.fill({ 'Beats per minute': '160' });
  await phone.tap('Save');
  await expect(phone.control(/^Set [234]/)).toContainText([
    'at 120 bpm',
    'at 160 bpm',
    'at 160 bpm',
  ]);

  await phone.launch();
  await phone.openShow({ title: 'Embers Opener' });
  await phone.tap('Field View');
  await phone.goToSet(4);
  const set4StartMs = 1500 + 16 * 500 + 8 * 375;
  expect((await playToCountOne(phone)).positionMs).toBeCloseTo(set4StartMs, -2);
});

test('a missing picture is an outline until it is attached', async ({
  phone,
  band,
}) => {
  await phone.enter(
    band.director,
    await band.upload([floorShow()]),
    'Field View',
  );
  await expect(phone.field.marks('outline')).toBeVisible();

  await phone.tap('Back', EDIT);
  await phone.sees('Missing, and drawn as an outline: Tarp.png.');
  await phone.tap(/^Tide/);
  await phone.pick(/^Attach picture/, [await picture('IMG_0042.png')]);
  await phone.sees('Replace picture');

  await phone.tap('Back', 'Open show', 'Field View');
  await expect(phone.field.marks('picture').locator('img')).toHaveJSProperty(
    'naturalWidth',
    80,
  );
  await expect(phone.field.marks('outline')).toHaveCount(0);
});

test('a song is added, and another removed', async ({ phone, band }) => {
  const songs = phone.control(/Sets \d/);
  await phone.enter(band.director, await band.upload([opener()]), EDIT);
  await phone.pick('Add a song or other files', [closer()]);
  await expect(songs).toContainText(['Embers Opener', 'Embers Closer']);

  await phone.tap(
    /^Embers Opener/,
    'Remove from show',
    'Remove song',
    'Open show',
  );
  await phone.sees('1 song · 3 sets');
  await expect(songs).toHaveText([/Embers Closer/]);
});

test('a swipe deletes a show, but only once it is confirmed', async ({
  phone,
  band,
  show,
}) => {
  const card = phone.control(/^Embers .*Ready offline/);
  await phone.signIn(band.director);

  await phone.fingers.swipe(card, 'left');
  await phone.isOn('Delete Embers?');
  await phone.tap('Cancel');
  await phone.openShow(show);
  await phone.tap('Back');

  await phone.fingers.swipe(card, 'left');
  await phone.tap('Delete show');
  await phone.sees(/^No drill yet/);
  expect(await band.director.api.shows()).toEqual([]);
});

test('a leader is offered no way to add, edit or delete drill', async ({
  phone,
  band,
  show,
}) => {
  await phone.enter(await band.admit({ role: 'leader' }), show);
  await phone.sees('Embers Closer');
  await expect(phone.control(EDIT)).toHaveCount(0);

  await phone.tap('Back');
  await phone.isOn('Drill Library');
  await expect(phone.control(/^(Add file|Delete|Members)/)).toHaveCount(0);
});
