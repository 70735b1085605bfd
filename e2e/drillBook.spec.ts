import { floorShow } from './support/drill';
import { gap } from './support/Fingers';
import { expect, shows, test } from './support/test';

test('a page gives legs, turns, crossings, the midway and a large step', async ({
  phone,
  student,
  show,
}) => {
  const [stepSize, crossings] = [
    phone.part('step-size'),
    phone.part('crossings'),
  ];
  await phone.enter(student, show, /Embers Opener/, /^Set 4/);

  await phone.sees(
    'Set 4 · B',
    '12 counts · m. 7-9',
    'Side 1: On 30',
    '2 steps behind front hash',
  );
  await shows(
    stepSize,
    '5.3 to 5',
    'Hold 4, then 8 at 5.3 to 5',
    'Straight, 12 steps',
  );
  await shows(crossings, 'count 6.5', 'Side 1 35 Lands on the 30');
  await phone.sees(
    '◇ Midway, count 6 · Side 1: 1 step inside 35 · 2 steps behind front hash',
    'Half of the marching, count 8 · Side 1: 2 steps outside 35 · 2 steps behind front hash',
    'Next, set 5 · 16 counts, curved, 8 to 5',
  );

  await phone.tap('Next set');
  await shows(stepSize, '8 to 5', 'Turn on count 6', 'Curved, 16 steps');
  await shows(crossings, 'count 14', 'Side 1 35');

  await phone.tap('Next set');
  await shows(stepSize, '2.7 to 5', 'Large step');
  await shows(crossings, '2 Side 1 40', '4.5 Side 1 45');
  await expect(phone.part('coordinate')).toHaveAccessibleName(
    [
      'Set 6, measures 14-15.',
      'Side 1: 1 step outside 50, 8 steps behind front hash.',
      '7 counts, straight, 2.7 to 5. Large step.',
      'Crosses Side 1 40 on count 2 and Side 1 45 on count 4.5.',
      'Midway, between counts 3 and 4: Side 1: 3.5 steps outside 45, 8 steps behind front hash.',
    ].join(' '),
  );
});

test('swipes, buttons and the set list turn pages across songs', async ({
  phone,
  student,
  show,
}) => {
  // A flick across the field counts only if it is quick, so no time passes here.
  await phone.page.clock.setFixedTime(Date.now());
  await phone.enter(student, show, 'Drill Book View');
  await expect(phone.control('Previous set')).toBeDisabled();

  await phone.goToSet(6);
  await phone.fingers.swipe(phone.part('coordinate'), 'left');
  await phone.sees('Set 7', 'Start of Embers Closer');
  await phone.fingers.swipe(phone.part('field'), 'left');
  await phone.isOn('Set 8');
  await phone.fingers.swipe(phone.part('coordinate'), 'right');
  await phone.isOn('Set 7');
  await phone.tap('Previous set');
  await phone.isOn('Set 6');

  await phone.goToSet(9);
  await shows(phone.part('step-size'), 'Hold');
  await expect(phone.control('Next set')).toBeDisabled();
});

test('a tap on the field gives a count, or opens a neighbor', async ({
  phone,
  band,
  show,
}) => {
  const leader = await band.admit({ role: 'leader', performerLabel: 'T3' });
  await phone.enter(leader, show, /Embers Opener/, /^Set 3/);

  await phone.fingers.tap(await phone.field.pointAt(-14, 30));
  await expect(phone.part('count-callout')).toHaveText(
    'Count 2 · Side 1: 2 steps inside 40 · 2 steps behind front hash',
  );

  await phone.fingers.tap((await phone.field.dots()).T2);
  await expect(phone.control('Performer T2')).toBeVisible();
  await shows(
    phone.part('coordinate'),
    'Side 1: On 40',
    '6 steps behind front hash',
  );
});

test('the marks lie on their spots, before and after a pinch', async ({
  phone,
  student,
  show,
}) => {
  const { field } = phone;
  async function expectMarksInPlace() {
    for (const [mark, x] of Object.entries({
      previous: -12,
      dot: -20,
      next: -32,
    })) {
      expect(
        gap(await field.pointAt(x, 30), await field.placeOf(`${mark}-mark`)),
        mark,
      ).toBeLessThan(1);
    }
  }
  await phone.enter(student, show, /Embers Opener/, /^Set 3/);
  await expect(field.marks(/^(dot|previous|next)-mark$/)).toHaveText([
    '3',
    '2',
    '4',
  ]);
  await expectMarksInPlace();
  const stepBefore = await field.stepDp();

  await phone.fingers.pinchOpen(await field.placeOf('dot-mark'));

  expect(await field.stepDp()).toBeGreaterThan(stepBefore * 1.5);
  await expectMarksInPlace();
});

test('the picker groups by section, counts T2 before T10, and searches', async ({
  phone,
  band,
  show,
}) => {
  const labels = phone.front.getByRole('radio');
  await phone.enter(band.director, show, /^Performer/);
  await expect(phone.front.getByRole('heading')).toHaveText([
    'Pick a performer',
    'Baritone',
    'F',
    'Trumpet',
  ]);
  await expect(labels).toHaveText(['B7', 'B8', 'F1', 'T2', 'T3', 'T10']);

  await phone.input(/^Search/).fill(' t 1');
  await expect(labels).toHaveText(['T10']);
  await phone.input(/^Search/).fill('bari');
  await expect(labels).toHaveText(['B7', 'B8']);
  await phone.input(/^Search/).fill('Z9');
  await phone.sees('No label or section matches that.');
});

test('indoors, spots and crossings go by the lines of the floor', async ({
  phone,
  band,
}) => {
  await phone.enter(
    band.director,
    await band.upload([floorShow()]),
    'Drill Book View',
    'Next set',
  );

  await shows(
    phone.part('coordinate'),
    'Side 1: 1 step inside line 3',
    '1 step in front of line D',
  );
  await shows(phone.part('crossings'), '2 Line C', '6 Side 1 line 3');
});
