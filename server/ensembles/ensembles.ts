import { randomUUID } from 'node:crypto';

import {
  INVITE_CODE_LENGTH,
  type Ensemble,
  type NewEnsemble,
} from '@core/contract/ensembles';
import { can, type Role } from '@core/contract/members';

import {
  changeAccount,
  changeEnsemble,
  type Actor,
  type Caller,
} from '../access';
import { randomCode } from '../accounts/secrets';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { Rows } from '../store/rows';
import type { Reader, Transaction } from '../store/store';
import { now } from '../time';

import { leaveEnsemble, lockMembership, othersBeside } from './membership';

export const ensembleSeenBy = (
  role: Role,
  ensemble: Rows['ensembles'],
): Ensemble => ({
  ...ensemble,
  inviteCode: can(role, 'manageMembers') ? ensemble.inviteCode : null,
});

async function unusedInviteCode(reader: Reader): Promise<string> {
  const inviteCode = randomCode(INVITE_CODE_LENGTH);
  const holders = await reader.find('ensembles', { inviteCode });
  return holders.length > 0 ? unusedInviteCode(reader) : inviteCode;
}

async function enter(
  tx: Transaction,
  ensemble: Rows['ensembles'],
  userId: string,
  role: Role,
) {
  await tx.put('members', [
    {
      id: randomUUID(),
      ensembleId: ensemble.id,
      userId,
      role,
      performerLabel: null,
    },
  ]);
  return ensembleSeenBy(role, ensemble);
}

export const createEnsemble = (
  services: Services,
  { userId }: Caller,
  wanted: NewEnsemble,
) =>
  changeAccount(services, userId, async tx => {
    const member = await lockMembership(tx, userId);
    if (member && member.role !== 'pending') {
      // The same request again, after a lost reply, gets the same answer.
      const [same] = await tx.find('ensembles', {
        id: member.ensembleId,
        ...wanted,
      });
      if (same && member.role === 'director') {
        return same;
      }
      throw new Refusal(409, 'You are already in an ensemble.');
    }
    await leaveEnsemble(tx, member);
    const ensemble = {
      ...wanted,
      id: randomUUID(),
      inviteCode: await unusedInviteCode(tx),
      createdAt: now(),
      noteClock: 0,
    };
    await tx.put('ensembles', [ensemble]);
    return enter(tx, ensemble, userId, 'director');
  });

async function checkFreeToMove(reader: Reader, member?: Rows['members']) {
  if (!member || member.role === 'pending') {
    return;
  }
  if ((await othersBeside(reader, member)).length > 0) {
    throw new Refusal(
      409,
      'You are already in an ensemble with other members. A director has to remove you from it first.',
    );
  }
  const { ensembleId } = member;
  if ((await reader.find('drillFiles', { ensembleId })).length > 0) {
    throw new Refusal(
      409,
      'Joining closes your own ensemble, which still has drill. Delete its shows first.',
    );
  }
}

async function invitingEnsemble(reader: Reader, inviteCode: string) {
  const [ensemble] = await reader.find('ensembles', { inviteCode });
  if (!ensemble) {
    throw new Refusal(
      404,
      'No ensemble has that invite code. Check it with your director.',
    );
  }
  return ensemble;
}

export const joinEnsemble = (
  services: Services,
  { userId }: Caller,
  inviteCode: string,
) =>
  changeAccount(services, userId, async tx => {
    const { id } = await invitingEnsemble(tx, inviteCode);
    const member = await lockMembership(tx, userId, id);
    // Whoever held the lock may have changed the code.
    const ensemble = await invitingEnsemble(tx, inviteCode);
    if (member?.ensembleId === id) {
      return ensembleSeenBy(member.role, ensemble);
    }
    await checkFreeToMove(tx, member);
    await leaveEnsemble(tx, member);
    return enter(tx, ensemble, userId, 'pending');
  });

export const renewInviteCode = (services: Services, actor: Actor) =>
  changeEnsemble(services, actor, async tx => {
    const [ensemble] = await tx.find('ensembles', { id: actor.ensembleId });
    const renewed = { ...ensemble, inviteCode: await unusedInviteCode(tx) };
    await tx.put('ensembles', [renewed]);
    return renewed;
  });
