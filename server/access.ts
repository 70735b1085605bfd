/** Who may do what. Every route names its rule, and reaches an ensemble's things only through here. */
import { can, type Ability } from '@core/contract/members';
import { photoPath } from '@core/contract/notes';

import { bearerOf, signInAgain } from './accounts/sessions';
import { changeAndSweep } from './media/looseFiles';
import { Refusal } from './refusal';
import { idSchema } from './routeSchema';
import type { App, Services } from './services';
import type { Rows } from './store/rows';
import type { Reader, Transaction, Where } from './store/store';

export type AccessRule = 'anyone' | 'signedIn' | Ability;

type Membership = Rows['members'];
export type Caller = { userId: string; sessionId: string };
/** A member, with the ability that lets them make this request. */
export type Actor = Membership & { ability: Ability };

declare module 'fastify' {
  interface FastifyRequest {
    /** On every route but those for anyone. */
    caller: Caller;
    /** On the routes whose rule is an ability. */
    actor: Actor;
  }
}

const LACKING: Record<Ability, string> = {
  readDrill: 'A director has to let you into the ensemble first.',
  seeEveryPerformer: 'Only leaders, staff and directors can.',
  manageDrill: 'Only directors and staff can.',
  manageMembers: 'Only directors can.',
};

async function actorWith(
  reader: Reader,
  ability: Ability,
  who: Where<'members'>,
): Promise<Actor> {
  const [member] = await reader.find('members', who);
  if (!can(member?.role, ability)) {
    throw new Refusal(
      403,
      `You don't have permission to do that. ${LACKING[ability]}`,
    );
  }
  return { ...member, ability };
}

export function enforceAccess(app: App, store: Reader): void {
  app.decorateRequest('caller');
  app.decorateRequest('actor');
  app.addHook('onRoute', ({ method, url, schema }) => {
    if (!schema?.access) {
      throw new Error(`${String(method)} ${url} declares no access rule.`);
    }
  });
  app.addHook('onRequest', async request => {
    const rule = request.routeOptions.schema?.access;
    // Only an address that is no route comes without a rule.
    if (rule === undefined || rule === 'anyone') {
      return;
    }
    request.caller = await bearerOf(store, request.headers.authorization);
    if (rule !== 'signedIn') {
      const { userId } = request.caller;
      request.actor = await actorWith(store, rule, { userId });
    }
  });
}

/** A change to a user's own things, one at a time for each user. */
export const changeAccount = <Result>(
  services: Services,
  userId: string,
  work: (tx: Transaction, user: Rows['users']) => Promise<Result>,
): Promise<Result> =>
  changeAndSweep(services, async tx => {
    await tx.lock(userId);
    const [user] = await tx.find('users', { id: userId });
    if (!user) {
      throw signInAgain();
    }
    return work(tx, user);
  });

/**
 * A change within the actor's ensemble, one at a time for each ensemble. The
 * role is checked again, since it may have been taken away during an upload.
 */
export const changeEnsemble = <Result>(
  services: Services,
  actor: Actor,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> =>
  changeAndSweep(services, async tx => {
    await tx.lock(actor.ensembleId);
    await actorWith(tx, actor.ability, { id: actor.id });
    return work(tx);
  });

export async function memberFor(
  reader: Reader,
  { ensembleId }: Actor,
  id: string,
): Promise<Membership> {
  const [member] = await reader.find('members', { id, ensembleId });
  if (!member) {
    throw new Refusal(404, 'That member is no longer in the ensemble.');
  }
  return member;
}

/** The ensemble's shows, newest first. Unfinished uploads are for those who manage drill. */
export async function drillFilesFor(
  reader: Reader,
  { ensembleId, role }: Membership,
  which: Where<'drillFiles'> = {},
): Promise<Rows['drillFiles'][]> {
  const files = await reader.find('drillFiles', { ...which, ensembleId });
  return files
    .filter(file =>
      can(role, file.status === 'ready' ? 'readDrill' : 'manageDrill'),
    )
    .sort((a, b) => b.uploadedAt.localeCompare(a.uploadedAt));
}

export const showIsGone = () =>
  new Refusal(404, 'That show is no longer in the library.');

export async function drillFileFor(
  reader: Reader,
  actor: Actor,
  which: Where<'drillFiles'>,
): Promise<Rows['drillFiles']> {
  const [file] = await drillFilesFor(reader, actor, which);
  if (!file) {
    throw showIsGone();
  }
  return file;
}

export function isOwnPhoto({ userId }: Actor, path: string): boolean {
  const photoId = /([^/]*)\.jpg$/.exec(path)?.[1] ?? '';
  return (
    idSchema.safeParse(photoId).success && path === photoPath(userId, photoId)
  );
}

/** An export holds everybody's drill, so most members get only a show's audio and pictures. */
export async function mayDownload(
  reader: Reader,
  actor: Actor,
  path: string,
): Promise<boolean> {
  return (
    isOwnPhoto(actor, path) ||
    (await drillFilesFor(reader, actor)).some(file =>
      can(actor.role, 'manageDrill')
        ? file.filePaths.includes(path)
        : file.media.some(each => each.path === path),
    )
  );
}
