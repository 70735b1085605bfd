import { randomUUID } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { Member } from '@core/contract/members';
import type { RewritePreview, ShowSummary } from '@core/contract/showEditing';
import { performersByLabel } from '@core/drill/labels';
import { filesOf, songIn, type Show } from '@core/show/show';

import { changeEnsemble, drillFileFor, type Actor } from '../access';
import { claimUpload } from '../intake/upload';
import { discard, holdUntil } from '../media/looseFiles';
import { listMembers, nameOf } from '../members/members';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { summarize, withFilesFor } from '../shows/editing';
import { isLatest, saveShow } from '../shows/saveShow';
import { DAY_MS, fromNow } from '../time';

type RewriteAddress = { id: string; rewriteId: string };

const PREVIEW_LIFE_MS = DAY_MS;

function brokenLinks(
  members: Member[],
  exportId: string,
  before: Show,
  after: Show,
): RewritePreview['brokenLinks'] {
  // A link to "t1" would slide to T1 once t1 is gone, so it is the spelling that must stay.
  const linked = ({ songs }: Show, label: string) =>
    performersByLabel(songs, label)[
      songs.findIndex(song => song.exportId === exportId)
    ]?.label;
  return members.flatMap(member => {
    const label = member.performerLabel;
    const was = label && linked(before, label);
    return was && was !== linked(after, label)
      ? { label, member: nameOf(member) }
      : [];
  });
}

/** Works out a rewrite and sets it aside, so that what staff approve is exactly what takes effect. */
export function previewRewrite(
  services: Services,
  request: FastifyRequest,
  { id, songId }: { id: string; songId: string },
): Promise<RewritePreview> {
  const { intake, shows } = services;
  const { actor } = request;
  return withFilesFor(services, request, id, async (files, folder) => {
    const { file, show } = await shows.open(actor, id);
    const { preview, ...outcome } = await intake.run(
      'rewriteSong',
      show,
      songId,
      files,
    );
    const rewrite = {
      id: randomUUID(),
      drillFileId: id,
      baseRevision: file.revision,
      folder,
      outcome,
      expiresAt: fromNow(PREVIEW_LIFE_MS),
    };
    return changeEnsemble(services, actor, async tx => {
      await drillFileFor(tx, actor, { id });
      await tx.put('rewrites', [rewrite]);
      await holdUntil(tx, [folder], rewrite.expiresAt);
      const members = await listMembers(tx, actor);
      const { source } = songIn(show, songId);
      return {
        ...preview,
        id: rewrite.id,
        brokenLinks: brokenLinks(members, source.id, show, outcome.show),
      };
    });
  });
}

/** Applying a rewrite again, as after a lost reply, changes nothing. */
export async function applyRewrite(
  services: Services,
  actor: Actor,
  { id, rewriteId }: RewriteAddress,
): Promise<ShowSummary> {
  const stored = await services.shows.open(actor, id);
  await changeEnsemble(services, actor, async tx => {
    const [rewrite] = await tx.find('rewrites', {
      id: rewriteId,
      drillFileId: id,
    });
    if (!rewrite) {
      throw new Refusal(
        404,
        'That rewrite is no longer waiting. Pick the file again.',
      );
    }
    if (!rewrite.outcome) {
      return;
    }
    if (
      rewrite.baseRevision !== stored.file.revision ||
      !(await isLatest(tx, stored.file))
    ) {
      throw new Refusal(
        409,
        'The show has changed since this preview. Pick the file again to see what it would change now.',
      );
    }
    const { show, retiredSets } = rewrite.outcome;
    await claimUpload(tx, services.media, rewrite.folder, filesOf(show));
    await saveShow(tx, stored, show, retiredSets);
    await tx.update('rewrites', { id: rewriteId }, { outcome: null });
  });
  return summarize(await services.shows.open(actor, id));
}

export const discardRewrite = (
  services: Services,
  actor: Actor,
  { id, rewriteId }: RewriteAddress,
) =>
  changeEnsemble(services, actor, async tx => {
    await drillFileFor(tx, actor, { id });
    const [rewrite] = await tx.find('rewrites', {
      id: rewriteId,
      drillFileId: id,
    });
    if (rewrite?.outcome) {
      await tx.remove('rewrites', { id: rewriteId });
      await discard(tx, [rewrite.folder]);
    }
  });
