const START_MS_WITHIN = 1;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Where `actual` departs from `expected`. It may hold more keys, but its lists must be as long. */
export function differences(
  expected: unknown,
  actual: unknown,
  path = '',
): string[] {
  const sameLength =
    !Array.isArray(expected) ||
    (Array.isArray(actual) && actual.length === expected.length);
  if (isRecord(expected) && isRecord(actual) && sameLength) {
    return Object.entries(expected).flatMap(([key, value]) =>
      differences(value, actual[key], `${path}/${key}`),
    );
  }
  const matches = path.endsWith('/startMs')
    ? typeof actual === 'number' &&
      Math.abs(actual - Number(expected)) <= START_MS_WITHIN
    : actual === expected;
  const show = (value: unknown) => String(JSON.stringify(value)).slice(0, 200);
  return matches
    ? []
    : [`${path}: expected ${show(expected)}, got ${show(actual)}`];
}
