/** Keeps a line from breaking inside a figure such as "5.5 to 5", "2 steps" or "count 12". */
export const unbroken = (text: string): string =>
  text.replace(/[\d.]+ (?:to 5|steps?)\b|\b(?:counts?|Side|On) \w/g, figure =>
    figure.replaceAll(' ', '\u00a0'),
  );
