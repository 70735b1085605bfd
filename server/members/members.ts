import type { CastEntry, Member, MemberChange } from '@core/contract/members';
import { compareNaturally, findByLabel } from '@core/drill/labels';
import { groupBy } from '@core/lists';

import {
  changeEnsemble,
  drillFilesFor,
  memberFor,
  type Actor,
} from '../access';
import { issueSignInCode, voidSignInCode } from '../accounts/signInCodes';
import { keepADirector, removeMember } from '../ensembles/membership';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { Rows } from '../store/rows';
import type { Reader } from '../store/store';

async function withNames(
  reader: Reader,
  members: Rows['members'][],
): Promise<Member[]> {
  const byUser = groupBy(members, member => member.userId);
  const users = await reader.find('users', { id: [...byUser.keys()] });
  return users.flatMap(
    ({ id, email, name }) =>
      byUser.get(id)?.map(member => ({ ...member, email, name })) ?? [],
  );
}

export const nameOf = (member: Member): string => member.name ?? member.email;

/** Those who are waiting come first. */
export async function listMembers(
  reader: Reader,
  { ensembleId }: Actor,
): Promise<Member[]> {
  const members = await reader.find('members', { ensembleId });
  const admitted = (member: Member) => Number(member.role !== 'pending');
  return (await withNames(reader, members)).sort(
    (a, b) =>
      admitted(a) - admitted(b) || compareNaturally(nameOf(a), nameOf(b)),
  );
}

/** Each label in any of the ensemble's shows, once. */
export async function listCast(
  reader: Reader,
  actor: Actor,
): Promise<CastEntry[]> {
  const files = await drillFilesFor(reader, actor);
  const performers = await reader.find('performers', {
    drillFileId: files.map(file => file.id),
  });
  return [...groupBy(performers, performer => performer.label)]
    .map(([label, [{ section }]]) => ({ label, section }))
    .sort((a, b) => compareNaturally(a.label, b.label));
}

export const changeMember = (
  services: Services,
  actor: Actor,
  id: string,
  change: MemberChange,
) =>
  changeEnsemble(services, actor, async tx => {
    const member = await memberFor(tx, actor, id);
    const changed = { ...member, ...change };
    if (changed.role !== member.role) {
      await keepADirector(tx, member);
      await voidSignInCode(tx, member.userId);
    }
    const typed = change.performerLabel;
    if (typed) {
      changed.performerLabel =
        findByLabel(await listCast(tx, actor), typed)?.label ?? typed;
    }
    await tx.put('members', [changed]);
    return (await withNames(tx, [changed]))[0];
  });

export const dismissMember = (services: Services, actor: Actor, id: string) =>
  changeEnsemble(services, actor, async tx =>
    removeMember(tx, await memberFor(tx, actor, id)),
  );

/** A code opens an account, so nobody gets one for a fellow director or for a stranger who is waiting. */
export const signInCodeFor = (services: Services, actor: Actor, id: string) =>
  changeEnsemble(services, actor, async tx => {
    const { role, userId } = await memberFor(tx, actor, id);
    if (role === 'pending') {
      throw new Refusal(409, 'Give this member a role first.');
    }
    if (role === 'director') {
      throw new Refusal(
        409,
        "A director's sign-in code comes from whoever runs the server.",
      );
    }
    return issueSignInCode(tx, userId);
  });
