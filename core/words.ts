/** "1 step", "2.25 steps" */
export const quantity = (amount: number, noun: string): string =>
  `${amount} ${noun}${amount === 1 ? '' : 's'}`;

/** "A, B and C", or "A, B and 7 more" when there are more than `most`. */
export function listOf(items: readonly string[], most = 12): string {
  const shown =
    items.length > most
      ? [...items.slice(0, most - 1), `${items.length - most + 1} more`]
      : items;
  return shown.length < 2
    ? shown.join('')
    : `${shown.slice(0, -1).join(', ')} and ${shown[shown.length - 1]}`;
}

export const capitalized = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);
