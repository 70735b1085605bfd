import { expect } from '@playwright/test';
import axe from 'axe-core';

import type { Phone } from './Phone';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function schemeOf(ground: Element) {
  const red = Number(getComputedStyle(ground).backgroundColor.match(/\d+/));
  return red < 128 ? 'dark' : 'light';
}

async function findViolations(tags: string[]) {
  const fades = document
    .getAnimations()
    .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
  fades.forEach(fade => fade.finish());
  await new Promise(requestAnimationFrame);
  const { violations } = await (globalThis.axe as typeof axe).run({
    runOnly: tags,
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** Waits for a screen or tray, and checks it with axe in light and in dark. The test goes on after a violation. */
export async function audit(phone: Phone, title: string | RegExp) {
  const { page } = phone;
  const ground = page.locator('[style*=background-color]').first();
  await phone.isOn(title);
  // A tray becomes a dialog once it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  if (await page.evaluate(() => !('axe' in globalThis))) {
    await page.addScriptTag({ content: axe.source });
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(() => ground.evaluate(schemeOf), { intervals: [20] })
      .toBe(colorScheme);
    expect
      .soft(
        await page.evaluate(findViolations, WCAG_A_AND_AA),
        `${title}, ${colorScheme}`,
      )
      .toEqual([]);
  }
}
