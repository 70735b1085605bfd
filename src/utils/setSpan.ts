/** "Sets 18–46" */
export const setSpanText = (sets: { number: string }[]): string =>
  sets.length > 1
    ? `Sets ${sets[0].number}–${sets[sets.length - 1].number}`
    : `Set ${sets[0].number}`;
