import { floorShow, picture } from './support/drill';
import { boxOf, centerOf, gap, shifted } from './support/Fingers';
import { expect, shows, test } from './support/test';

test('a tap picks the nearest performer at a zoom, from both sides', async ({
  phone,
  band,
  show,
}) => {
  const { field, fingers } = phone;
  await phone.enter(band.director, show, 'Field View');
  await fingers.pinchOpen((await field.dots()).F1);

  await fingers.tap(shifted((await field.dots()).F1, 12, -12));
  await phone.isOn('F1 · F');
  await phone.tap('Close', 'Director side. Flip');

  await fingers.tap(shifted((await field.dots()).T2, -12, 12));
  await phone.isOn('T2 · Trumpet');
});

test('Performer Sheet gives the live count, and leads to that book and sheet', async ({
  phone,
  band,
  show,
}) => {
  await phone.enter(band.director, show, 'Count Follower');
  await phone.goToSet(3);
  await phone.tap(/^Count 3/, 'Back', 'Field View');

  await phone.fingers.tap((await phone.field.dots()).T3);
  await phone.sees(
    'T3 · Trumpet',
    'Set 3 · count 3 of 8',
    'Side 1: 1 step inside 40',
    '8 to 5',
    'count 4',
  );
  await phone.tap('Coordinate Sheet');
  await shows(phone.control(/^Set 3/), 'Crosses Side 1 40 on count 4');

  await phone.tap('Back');
  await phone.fingers.tap((await phone.field.dots()).B8);
  await phone.tap('Drill Book View');
  await phone.sees(
    'Set 3',
    'Side 2: 2 steps inside 45',
    '8 steps in front of front hash',
  );
});

test('a pinch zooms about the fingers, a drag pans, and a double tap fits', async ({
  phone,
  student,
  show,
}) => {
  const { field, fingers } = phone;
  await phone.page.clock.install();
  await phone.enter(student, show, 'Field View');
  const fitted = await field.dots();

  await fingers.pinchOpen(fitted.F1);
  const zoomed = await field.dots();
  expect(gap(zoomed.F1, fitted.F1)).toBeLessThan(8);
  expect(gap(zoomed.F1, zoomed.T2)).toBeGreaterThan(
    gap(fitted.F1, fitted.T2) * 1.5,
  );

  await fingers.drag(zoomed.F1, shifted(zoomed.F1, 0, 160));
  expect((await field.dots()).F1.y - zoomed.F1.y).toBeGreaterThan(100);

  const middle = await centerOf(phone.part('field'));
  await phone.stopClock();
  await fingers.tap(middle);
  await fingers.tap(middle);
  await phone.page.clock.resume();
  await expect.poll(field.dots).toEqual(fitted);
});

test('follow me keeps the performer in the middle until the field is dragged', async ({
  phone,
  student,
  show,
}) => {
  await phone.enter(
    student,
    show,
    'Field View',
    'Follow me',
    'Next set',
    'Next set',
  );
  await phone.isAt('Set 3, count 8 of 8');
  const middle = await centerOf(phone.part('field'));
  expect(gap(await phone.field.pointAt(-20, 30), middle)).toBeLessThan(1);
  await expect(phone.control('Follow me')).toBeChecked();

  await phone.fingers.drag(middle, shifted(middle, 100));
  await expect(phone.control('Follow me')).not.toBeChecked();
});

test('the field moves under a finger on the scrubber', async ({
  phone,
  student,
  show,
}) => {
  await phone.enter(student, show, 'Field View');
  await phone.field.dots();
  const track = await boxOf(phone.part('scrubber'));
  const atCount = count =>
    shifted(track, (track.width * count) / 59, track.height / 2);

  await phone.fingers.slide([atCount(2), atCount(31)]);
  const offDp = gap(
    await phone.field.placeOf('own-mark'),
    await phone.field.pointAt(-24.5, 30),
  );
  expect(offDp).toBeLessThan((await phone.field.stepDp()) / 2);

  await phone.fingers.lift();
  await phone.sees('Set 4', 'Count 7/12', 'm. 7-9');
});

test('an indoor cover lies on its floor and turns with it', async ({
  phone,
  band,
}) => {
  const cover = phone.field.marks('picture');
  async function expectCover({ across, down, degrees }) {
    const { G1 } = await phone.field.dots();
    const box = await boxOf(cover);
    expect((G1.x - box.x) / box.width).toBeCloseTo(across);
    expect((G1.y - box.y) / box.height).toBeCloseTo(down);
    expect(await phone.field.turnsOf(cover)).toEqual([degrees]);
  }
  await phone.enter(
    band.director,
    await band.upload([floorShow(), await picture('Tarp.png')]),
    'Field View',
  );
  await phone.isOn('Floor');
  await expect(cover.locator('img')).toHaveJSProperty('naturalWidth', 80);

  // G1 stands 18 ft from side 1's edge and 14 ft from the front of an 80 by 56 ft floor.
  await expectCover({ across: 18 / 80, down: 42 / 56, degrees: 0 });
  await phone.tap('Director side. Flip');
  await expectCover({ across: 62 / 80, down: 14 / 56, degrees: 180 });
});
