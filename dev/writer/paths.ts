export type Knot = [count: number, x: number, y: number];

/** A path that runs straight between knots, and is still before the first and after the last. */
export function through(
  ...knots: Knot[]
): (count: number) => { x: number; y: number } {
  if (knots.length === 0) {
    throw new RangeError('A path needs at least one knot.');
  }
  return count => {
    const next = knots.findIndex(([knotCount]) => knotCount > count);
    if (next <= 0) {
      const [, x, y] = knots[next === 0 ? 0 : knots.length - 1];
      return { x, y };
    }
    const [fromCount, fromX, fromY] = knots[next - 1];
    const [toCount, toX, toY] = knots[next];
    const share = (count - fromCount) / (toCount - fromCount);
    return {
      x: fromX + (toX - fromX) * share,
      y: fromY + (toY - fromY) * share,
    };
  };
}
