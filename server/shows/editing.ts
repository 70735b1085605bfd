import type { FastifyRequest } from 'fastify';

import type { AdditionQuery, ShowSummary } from '@core/contract/showEditing';
import { filesOf, type Show } from '@core/show/show';
import { summaryOf } from '@core/show/summary';

import { changeEnsemble, drillFileFor, type Actor } from '../access';
import { claimUpload, withUpload } from '../intake/upload';
import type { Services } from '../services';
import type { Transaction } from '../store/store';

import { isLatest, saveShow } from './saveShow';
import type { OpenShow } from './showCache';

export const summarize = ({ file, show }: OpenShow): ShowSummary => ({
  id: file.id,
  revision: file.revision,
  ...summaryOf(show),
});

/** Edits with no lock held, and starts over if somebody else changed the show first. */
export async function editShow(
  services: Services,
  actor: Actor,
  id: string,
  edit: (show: Show) => Show | Promise<Show>,
  beforeSaving?: (tx: Transaction, edited: Show) => Promise<unknown>,
): Promise<ShowSummary> {
  for (;;) {
    const stored = await services.shows.open(actor, id);
    const edited = await edit(stored.show);
    const saved = await changeEnsemble(services, actor, async tx => {
      if (!(await isLatest(tx, stored.file))) {
        return null;
      }
      await beforeSaving?.(tx, edited);
      return saveShow(tx, stored, edited);
    });
    if (saved) {
      return summarize(saved);
    }
  }
}

export async function addToShow(
  services: Services,
  request: FastifyRequest,
  id: string,
  query: AdditionQuery,
): Promise<ShowSummary> {
  const { intake, media, shows } = services;
  const { actor } = request;
  const { blobPath } = (await shows.open(actor, id)).file;
  return withUpload(
    services,
    request,
    { within: blobPath },
    async ({ folder, sent }) => {
      const { files } = await intake.run('sortUpload', sent);
      return editShow(
        services,
        actor,
        id,
        show => intake.run('addFiles', show, files, query),
        async (tx, edited) => {
          await drillFileFor(tx, actor, { blobPath });
          await claimUpload(tx, media, folder, filesOf(edited));
        },
      );
    },
  );
}
