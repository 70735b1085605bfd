import type { FastifyRequest } from 'fastify';

import type { AdditionQuery, ShowSummary } from '@core/contract/showEditing';
import { filesOf, type Show } from '@core/show/show';
import { summaryOf } from '@core/show/summary';

import { changeEnsemble, type Actor } from '../access';
import type { SortedFile } from '../intake/sortUpload';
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

/** Receives and sorts files for a show that exists already. */
export async function withFilesFor<Result>(
  services: Services,
  request: FastifyRequest,
  id: string,
  work: (files: SortedFile[], folder: string) => Promise<Result>,
): Promise<Result> {
  const { file } = await services.shows.open(request.actor, id);
  return withUpload(
    services,
    request,
    { within: file.blobPath },
    async ({ folder, sent }) => {
      const { files } = await services.intake.run('sortUpload', sent);
      return work(files, folder);
    },
  );
}

export const addToShow = (
  services: Services,
  request: FastifyRequest,
  id: string,
  query: AdditionQuery,
) =>
  withFilesFor(services, request, id, (files, folder) =>
    editShow(
      services,
      request.actor,
      id,
      show => services.intake.run('addFiles', show, files, query),
      (tx, edited) => claimUpload(tx, services.media, folder, filesOf(edited)),
    ),
  );
