import { PARSE_VERSION, setsOfExport } from '@core/show/show';

import { changeAndSweep } from '../media/looseFiles';
import type { Services } from '../services';
import { isLatest, saveShow } from '../shows/saveShow';
import type { RetiredSet, Rows } from '../store/rows';

const OUTDATED = {
  status: 'ready',
  parseVersion: { below: PARSE_VERSION },
} as const;

/** Rewrites each export with its own stored file, unless the show changes meanwhile. */
async function reread(services: Services, file: Rows['drillFiles']) {
  const stored = await services.shows.load(file);
  const retiredSets: RetiredSet[] = [];
  let { show } = stored;
  for (const source of stored.show.exports) {
    const [{ song }] = setsOfExport(show.songs, source);
    const rewrite = await services.intake.run('rewriteSong', show, song.id, [
      { ...source.file, kind: 'drill' },
    ]);
    show = { ...rewrite.show, skipped: show.skipped };
    retiredSets.push(...rewrite.retiredSets);
  }
  await changeAndSweep(services, async tx => {
    await tx.lock(file.ensembleId);
    if (await isLatest(tx, file)) {
      await saveShow(tx, stored, show, retiredSets);
      await tx.update(
        'drillFiles',
        { id: file.id },
        { parseVersion: PARSE_VERSION },
      );
    }
  });
}

/** Brings up to date the shows that an older release imported. One that fails stays as it was. */
export async function rereadOldShows(services: Services): Promise<void> {
  const { store, log } = services;
  for (let file of await store.find('drillFiles', OUTDATED)) {
    const { id } = file;
    try {
      while (file) {
        await reread(services, file);
        [file] = await store.find('drillFiles', { id, ...OUTDATED });
      }
    } catch (error) {
      log.error(error, `Show ${id} could not be read again.`);
    }
  }
}
