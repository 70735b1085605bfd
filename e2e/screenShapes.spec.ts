import { boxOf } from './support/Fingers';
import { expect, test } from './support/test';

const SHAPES = {
  'a small phone': { width: 320, height: 568 },
  'a small phone on its side': { width: 568, height: 320 },
  'a tablet': { width: 1024, height: 768 },
};

for (const [name, size] of Object.entries(SHAPES)) {
  test(`on ${name}, each page opens on its coordinate with every control in reach`, async ({
    phone,
    student,
    show,
  }) => {
    await phone.enter(student, show, 'Drill Book View', 'Next set');
    await phone.page.setViewportSize(size);

    for (const number of [2, 3, 4, 5]) {
      await phone.isOn(new RegExp(`^Set ${number}`));
      await expect(phone.part('coordinate')).toBeInViewport({ ratio: 1 });
      await phone.part('crossings').evaluate(card => card.scrollIntoView());
      await phone.tap('Next set');
    }
    for (const label of [
      'Back',
      'Notes',
      'Previous set',
      'Play',
      'Next set',
      'Field',
      'More',
    ]) {
      await expect(phone.control(label)).toBeInViewport({ ratio: 1 });
      const { width, height } = await boxOf(phone.control(label));
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
    }
  });
}
