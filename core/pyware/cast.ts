import type { Performer } from '../drill/show';
import { groupBy, unique } from '../lists';
import { listOf, quantity } from '../words';

type Typed = { label: string; name: string; symbol: string };
export type Identity = Pick<Performer, 'label' | 'labelOrigin' | 'section'>;

const UNLABELED = 'Unlabeled';

const isBareNumber = (label: string) => /^\d+$/.test(label);
/** "Bass 3" counts as "Bass". */
const nameStem = ({ name }: Typed) =>
  name.replace(/[\s#.\p{Pd}]{0,9}\d{1,9}$/u, '');
/** "AS" for "AS-12". Empty for a label that is only a number, however it is punctuated. */
const lettersOf = (label: string) =>
  /[^\d\s#._\p{Pd}](?:\D*[^\d\s#._\p{Pd}])?/u.exec(label)?.[0] ?? '';

function sectionsOf(cast: Typed[]): Map<Typed, string> {
  const byName = groupBy(cast, member => nameStem(member).toLowerCase());
  const groupOf = (member: Typed): string => {
    const letters = member.label ? lettersOf(member.label) : UNLABELED;
    if (letters) {
      return letters;
    }
    const stem = nameStem(member).toLowerCase();
    const namesakes = byName.get(stem) ?? [];
    return stem && namesakes.length > 1
      ? nameStem(namesakes[0])
      : member.symbol;
  };

  const sections = new Map<Typed, string>();
  for (const [group, members] of groupBy(cast, groupOf)) {
    const names = groupBy(members, member => nameStem(member).toLowerCase());
    const most = [...names.values()].find(
      alike => alike.length * 2 > members.length,
    );
    const section = (group !== UNLABELED && most && nameStem(most[0])) || group;
    members.forEach(member => sections.set(member, section));
  }
  return sections;
}

/** Gives everybody a label of their own and a section, and says what was renamed. */
export function identifyCast(cast: Typed[]) {
  const numbers = cast.map(member => member.label).filter(isBareNumber);
  const numbersRepeat = unique(numbers).length < numbers.length;
  const wanted = cast.map(({ label, symbol }) =>
    numbersRepeat && isBareNumber(label) && !isBareNumber(symbol)
      ? symbol + label
      : label,
  );

  const reserved = new Set(wanted);
  const madeUp = (first: number, labelFor: (n: number) => string) => {
    let n = first;
    while (reserved.has(labelFor(n))) {
      n++;
    }
    reserved.add(labelFor(n));
    return labelFor(n);
  };

  const sections = sectionsOf(cast);
  const uses = new Map<string, number>();
  const identities = wanted.map((label, index): Identity => {
    const section = sections.get(cast[index]) ?? UNLABELED;
    const use = (uses.get(label) ?? 0) + 1;
    uses.set(label, use);
    if (!label) {
      return {
        label: madeUp(use, n => `${UNLABELED} ${n}`),
        labelOrigin: 'blank',
        section,
      };
    }
    return use > 1
      ? {
          label: madeUp(use, n => `${label} (${n})`),
          labelOrigin: 'repeat',
          section,
        }
      : { label, labelOrigin: 'cast', section };
  });

  const labelsFrom = (origin: Identity['labelOrigin']) =>
    identities.flatMap(each => (each.labelOrigin === origin ? each.label : []));
  const prefixed = wanted.filter((label, index) => label !== cast[index].label);
  const [blanks, repeats] = [labelsFrom('blank'), labelsFrom('repeat')];
  const notices = [
    prefixed.length > 0 &&
      `Numbers repeat in the cast, so each has its symbol in front: ${listOf(prefixed, 5)}.`,
    blanks.length > 0 &&
      `${quantity(blanks.length, 'performer')} had no label: now ${listOf(blanks, 3)}.`,
    repeats.length > 0 &&
      `The cast uses a label more than once. Renamed: ${listOf(repeats)}.`,
  ].filter(notice => notice !== false);
  return { identities, notices };
}
