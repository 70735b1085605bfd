import type { CDPSession, Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

const MOVES_PER_STROKE = 8;

export const between = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export const shifted = ({ x, y }: Point, right: number, down = 0): Point => ({
  x: x + right,
  y: y + down,
});

export const gap = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export const boxOf = (part: Locator): Promise<DOMRect> =>
  part.evaluate(element => element.getBoundingClientRect().toJSON());

export async function centerOf(part: Locator): Promise<Point> {
  const box = await boxOf(part);
  return shifted(box, box.width / 2, box.height / 2);
}

/** Real touches, at points of the screen. */
export class Fingers {
  constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  tap = ({ x, y }: Point) => this.page.touchscreen.tap(x, y);

  /** Puts a finger down for each stroke and moves them together. They stay down until `lift`. */
  async slide(...strokes: [from: Point, to: Point][]) {
    for (let move = 0; move <= MOVES_PER_STROKE; move++) {
      await this.devTools.send('Input.dispatchTouchEvent', {
        type: move === 0 ? 'touchStart' : 'touchMove',
        touchPoints: strokes.map(([from, to], id) => ({
          id,
          ...between(from, to, move / MOVES_PER_STROKE),
        })),
      });
    }
  }

  /** It is dated as after a short rest. Otherwise Chromium sees a fling, which swallows the next tap. */
  async lift() {
    await this.devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: Date.now() / 1000 + 0.1,
    });
  }

  async drag(from: Point, to: Point) {
    await this.slide([from, to]);
    await this.lift();
  }

  async swipe(part: Locator, toward: 'left' | 'right') {
    const center = await centerOf(part);
    const reach = toward === 'left' ? -90 : 90;
    await this.drag(shifted(center, -reach), shifted(center, reach));
  }

  /** Spreads two fingers, above and below a point, to three times their first gap. */
  async pinchOpen(about: Point) {
    await this.slide(
      [shifted(about, 0, -40), shifted(about, 0, -120)],
      [shifted(about, 0, 40), shifted(about, 0, 120)],
    );
    await this.lift();
  }
}
