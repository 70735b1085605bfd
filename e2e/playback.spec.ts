import { opener, openerMusic } from './support/drill';
import { audioOf, playToCountOne } from './support/music';
import { expect, test } from './support/test';

// At 120 bpm a count takes 500 ms, and count 1 lands one beat after Play.
test.describe('on the silent clock', () => {
  test.beforeEach(async ({ phone, band, student }) => {
    await phone.page.clock.install();
    await phone.enter(student, await band.upload([opener()]));
  });

  test('the book turns its own pages, and stops at the end of the song', async ({
    phone,
  }) => {
    const { clock } = phone.page;
    await phone.tap('Drill Book View');
    await phone.stopClock();
    await phone.tap('Play');

    await clock.fastForward(16 * 500);
    await phone.isOn('Set 2 · A');
    await clock.fastForward(500);
    await phone.isOn('Set 3');
    await clock.fastForward(43 * 500);
    await phone.isOn('Set 6');
    await expect(phone.control('Play')).toBeVisible();
  });

  test('Count Follower advances by itself, at the chosen speed', async ({
    phone,
  }) => {
    await phone.tap('Count Follower', 'More', '0.5×', 'Close');
    await phone.stopClock();
    await phone.tap('Play');

    await phone.page.clock.fastForward(3 * 1000);
    await phone.sees('Count 3 of 16', '11 steps in front of front hash');
  });

  test('a range of sets loops', async ({ phone }) => {
    const { clock } = phone.page;
    await phone.tap('Field View', 'More', 'Loop some sets', /^Set 3/, /^Set 4/);
    await phone.stopClock();
    await phone.tap('Play');

    await clock.fastForward(20 * 500);
    await phone.isAt('Set 4, count 12 of 12');
    await clock.fastForward(500);
    await clock.fastForward(500);
    await phone.isAt('Set 3, count 1 of 8');
  });
});

test('the music slows with its pitch kept, and a paused field changes nothing', async ({
  phone,
  student,
  show,
}) => {
  await phone.enter(student, show, 'Field View', 'Speed 1×');
  const start = await phone.field.placeOf('own-mark');
  await playToCountOne(phone);
  expect(await audioOf(phone)).toMatchObject({
    playing: true,
    speed: 0.75,
    keepsPitch: true,
  });
  await phone.tap('Speed 0.75×');
  await expect
    .poll(() => audioOf(phone))
    .toMatchObject({ playing: true, speed: 0.5, keepsPitch: true });

  await phone.tap('Pause');
  await expect(phone.control('Play')).toHaveCSS('opacity', '1');
  expect((await phone.field.placeOf('own-mark')).y).toBeGreaterThan(start.y);
  const changes = await phone.page.evaluate(async () => {
    const seen: string[] = [];
    new MutationObserver(records =>
      seen.push(...records.map(each => each.attributeName ?? each.type)),
    ).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    await new Promise(resolve => setTimeout(resolve, 1200));
    return seen;
  });
  expect(changes).toEqual([]);
  expect(await audioOf(phone)).toMatchObject({ playing: false });
});

test("music that won't play says so, and the drill still runs", async ({
  phone,
  band,
  student,
}) => {
  const { name, bytes } = openerMusic();
  const SAMPLE_RATE_OFFSET = 24;
  bytes.writeUInt32LE(1, SAMPLE_RATE_OFFSET);
  await phone.enter(
    student,
    await band.upload([opener(), { name, bytes }]),
    'Field View',
    'Play',
  );

  await phone.sees("The music won't play. The drill runs without it.");
  await phone.isAt(/count [2-9]/);
});
