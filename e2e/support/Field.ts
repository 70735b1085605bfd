import { expect, type Locator, type Page } from '@playwright/test';

import { CAST } from './drill';
import { centerOf, shifted, type Point } from './Fingers';

/** Those who never move, from side 1 to side 2. Any two in view give the field's scale and direction. */
const STILL = CAST.filter(({ label }) => !['T3', 'B7'].includes(label)).sort(
  (a, b) => a.start[0] - b.start[0],
);

/** Reads the field as it is drawn. Points are the screen's. */
export class Field {
  constructor(private readonly page: Page) {}

  marks = (testId: string | RegExp) =>
    this.page
      .getByRole('img', { name: /^(The field|Diagram)$/ })
      .getByTestId(testId);

  /** Where a mark is, once the drawing has come to rest. */
  placeOf = (testId: string) => this.atRest(() => centerOf(this.marks(testId)));

  /** Everybody in view by label, once the drawing has come to rest. Dots are told apart by color. */
  dots = (): Promise<Record<string, Point>> =>
    this.atRest(async () => {
      await expect(this.marks('x-line-name').first()).toBeAttached();
      const colored = await this.marks('dots')
        .locator('path')
        .evaluateAll((paths: SVGPathElement[]) =>
          paths
            .filter(path => path.getAttribute('d'))
            .map(path => {
              const { x, y } = DOMPoint.fromPoint(
                path.getBBox(),
              ).matrixTransform(path.getScreenCTM() ?? undefined);
              return { color: path.getAttribute('stroke'), x, y };
            }),
        );
      const own = await this.marks('own-mark').evaluateAll(marks =>
        marks.map(mark => {
          const { x, y, width, height } = mark.getBoundingClientRect();
          return [mark.textContent, { x: x + width / 2, y: y + height / 2 }];
        }),
      );
      return Object.fromEntries([
        ...colored.map(({ color, ...at }) => [
          CAST.find(each => each.color === color)?.label,
          at,
        ]),
        ...own,
      ]);
    });

  labels = async () => Object.keys(await this.dots()).sort();

  /** The point of the screen that shows a spot of the drill. */
  async pointAt(x: number, y: number): Promise<Point> {
    const { at, start, step } = await this.survey();
    return shifted(at, (x - start[0]) * step, (start[1] - y) * step);
  }

  stepDp = async () => Math.abs((await this.survey()).step);

  /** How far each of these is turned on the screen, in degrees, by every transform that it is under. */
  turnsOf = (parts: Locator) =>
    parts.evaluateAll(elements =>
      elements.map(element => {
        let total = new DOMMatrix();
        for (
          let node: Element | null = element;
          node;
          node = node.parentElement
        ) {
          total = new DOMMatrix(getComputedStyle(node).transform).multiply(
            total,
          );
        }
        const { a, b, c, d } = total;
        return a * d < b * c
          ? 'mirrored'
          : Math.abs(Math.round((Math.atan2(b, a) * 180) / Math.PI));
      }),
    );

  private async survey() {
    const dots = await this.dots();
    const [first, ...others] = STILL.filter(({ label }) => label in dots).map(
      ({ label, start }) => ({ start, at: dots[label] }),
    );
    const last = others[others.length - 1];
    return {
      ...first,
      step: (last.at.x - first.at.x) / (last.start[0] - first.start[0]),
    };
  }

  /** The animated layers follow React by a few frames. */
  private async atRest<Value>(read: () => Promise<Value>): Promise<Value> {
    let before;
    let now = await read();
    do {
      before = now;
      await this.page.evaluate(async () => {
        for (let frame = 0; frame < 4; frame++) {
          await new Promise(requestAnimationFrame);
        }
      });
      now = await read();
    } while (JSON.stringify(now) !== JSON.stringify(before));
    return now;
  }
}
