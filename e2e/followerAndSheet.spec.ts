import { gap } from './support/Fingers';
import { expect, shows, test } from './support/test';

test('the performer, set and count carry over between screens and across a restart', async ({
  phone,
  band,
  show,
}) => {
  await phone.enter(
    band.director,
    show,
    /^Performer/,
    'T3',
    'My Coordinate Sheet',
    /^Set 5/,
  );
  await phone.tap('More', 'Count Follower', 'Count 3', 'Back');
  await expect(phone.part('count-callout')).toHaveText(
    'Count 3 · Side 1: On 30 · 5 steps behind front hash',
  );
  await phone.tap('Field');
  await phone.isAt('Set 5, count 3 of 16');

  await phone.launch();
  await phone.openShow(show);
  await phone.sees('T3 at set 5');
  await phone.tap('Count Follower');
  await phone.isOn('Count 3 of 16');
});

test('Count Follower steps through a set and marks what happens on each count', async ({
  phone,
  student,
  show,
}) => {
  const coordinate = phone.part('coordinate');
  await phone.enter(student, show, 'Count Follower');
  await phone.goToSet(4);

  await phone.tap('Count 4, hold');
  await shows(coordinate, 'Side 1: 4 steps inside 35');
  await phone.tap('Next count');
  await shows(coordinate, 'Side 1: 2.5 steps inside 35');
  await phone.tap('Count 7, crossing the 35 at 6.5');
  await shows(
    coordinate,
    'Side 1: 0.5 steps outside 35',
    'Crossing the 35 at 6.5',
  );
  expect(
    gap(
      await phone.field.placeOf('own-mark'),
      await phone.field.pointAt(-24.5, 30),
    ),
  ).toBeLessThan(1);
  await phone.tap('Previous count');
  await expect(phone.control('Count 6, midway')).toBeChecked();

  await phone.tap('Count 12, landing on the 30', 'Next count');
  await phone.isOn('Count 1 of 16');
  await expect(phone.control('Count 6, turn')).toBeVisible();
});

test('the sheet lists the sets of a song or the counts of a set', async ({
  phone,
  student,
  show,
}) => {
  await phone.enter(student, show, 'My Coordinate Sheet');
  await expect(phone.text(/^Side 1:/)).toHaveText([
    'Side 1: 4 steps inside 40 14 steps behind front sideline',
    'Side 1: 4 steps inside 40 2 steps behind front hash',
    'Side 1: 4 steps inside 35 2 steps behind front hash',
    'Side 1: On 30 2 steps behind front hash',
    'Side 1: 2 steps inside 35 8 steps behind front hash',
    'Side 1: 1 step outside 50 8 steps behind front hash',
  ]);
  await expect(phone.control(/^Set 2/)).toContainText('Front hash on count 14');
  await shows(phone.control(/^Set 3/), 'Crosses Side 1 40 on count 4');
  await shows(phone.control(/^Set 6/), '2.7 to 5, large');

  await phone.tap('Next song', 'Counts in set', 'Previous set');
  await expect(phone.control(/^Count \d/)).toContainText([
    '3 steps outside 40',
    'On 40',
    '3 steps inside 40',
    '2 steps outside 45',
    '1 step inside 45',
    '4 steps inside 45',
    '1 step outside 50',
  ]);
  await phone.tap(/^Count 2 .*Crossing the 40$/);
  await phone.isOn('Count 2 of 7');
});
