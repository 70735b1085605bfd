/** The parts that are there, with a dot between them. */
export const joined = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');
