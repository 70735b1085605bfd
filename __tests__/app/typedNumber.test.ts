import { typedNumber } from '@/utils/typedNumber';

it.each([
  [' 144 ', 144],
  ['144 BPM', 144],
  ['１４４', 144],
  ['2,5', 2.5],
  ['.5s', 0.5],
  ['–1.25 seconds', -1.25],
  ['− 3', -3],
])('reads "%s" as %d', (typed, number) => {
  expect(typedNumber.parse(typed)).toBe(number);
});

it.each(['', 'fast', '1:30', '1.2.3', '1e3', '120 140'])(
  'asks again for "%s"',
  typed => {
    expect(typedNumber.safeParse(typed).error.issues[0].message).toBe(
      'Enter a number, like 12.5.',
    );
  },
);
