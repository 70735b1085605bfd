import { voidSignInCode } from '../accounts/signInCodes';
import { deleteDrillFile } from '../drillFiles/deletion';
import { Refusal } from '../refusal';
import type { Rows } from '../store/rows';
import type { Reader, Transaction } from '../store/store';

type Membership = Rows['members'];

/** A user's membership, with its ensemble and any others locked. The user must be locked already. */
export async function lockMembership(
  tx: Transaction,
  userId: string,
  ...otherEnsembleIds: string[]
): Promise<Membership | undefined> {
  const memberships = await tx.find('members', { userId });
  await tx.lock(
    ...memberships.map(each => each.ensembleId),
    ...otherEnsembleIds,
  );
  return (await tx.find('members', { userId })).at(0);
}

export async function othersBeside(
  reader: Reader,
  { id, ensembleId }: Membership,
) {
  const members = await reader.find('members', { ensembleId });
  return members.filter(member => member.id !== id);
}

/** Refuses to let an ensemble's last director go. */
export async function keepADirector(
  reader: Reader,
  going: Membership,
): Promise<void> {
  const others = await othersBeside(reader, going);
  if (!others.some(member => member.role === 'director')) {
    throw new Refusal(
      409,
      'An ensemble needs a director. Make someone else a director first.',
    );
  }
}

export async function removeMember(
  tx: Transaction,
  member: Membership,
): Promise<void> {
  await keepADirector(tx, member);
  await voidSignInCode(tx, member.userId);
  await tx.remove('members', { id: member.id });
}

/** An ensemble goes with its last member. */
export async function leaveEnsemble(
  tx: Transaction,
  member?: Membership,
): Promise<void> {
  if (!member) {
    return;
  }
  if ((await othersBeside(tx, member)).length > 0) {
    return removeMember(tx, member);
  }
  const { ensembleId } = member;
  for (const file of await tx.find('drillFiles', { ensembleId })) {
    await deleteDrillFile(tx, file);
  }
  await tx.remove('members', { ensembleId });
  await tx.remove('ensembles', { id: ensembleId });
}
