import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export const audioOf = ({ page }: Phone) =>
  page.locator('audio').evaluate((audio: HTMLAudioElement) => ({
    positionMs: audio.currentTime * 1000,
    playing: !audio.paused,
    loaded: audio.readyState === audio.HAVE_ENOUGH_DATA,
    speed: audio.playbackRate,
    keepsPitch: audio.preservesPitch,
  }));

/** Presses Play in Field View, and reads the audio element just as the timeline shows count 1. */
export async function playToCountOne(phone: Phone) {
  await expect.poll(() => audioOf(phone)).toMatchObject({ loaded: true });
  const watch = await phone.page
    .getByRole('slider', { name: 'Timeline' })
    .evaluateHandle(timeline => ({
      landing: new Promise<{
        place: string;
        positionMs: number;
        playing: boolean;
      }>(resolve => {
        const [audio] = document.getElementsByTagName('audio');
        new MutationObserver(() => {
          const place = timeline.ariaValueText ?? '';
          if (!place.includes('count 0 ')) {
            resolve({
              place,
              positionMs: audio.currentTime * 1000,
              playing: !audio.paused,
            });
          }
        }).observe(timeline, { attributeFilter: ['aria-valuetext'] });
      }),
    }));
  await phone.tap('Play');
  return watch.evaluate(({ landing }) => landing);
}
