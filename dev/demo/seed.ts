import { hasStatus } from '@/api/ApiError';

import { foundEnsemble } from './people';
import { fieldShowFiles } from './shows/fieldShow';
import { indoorShowFiles } from './shows/indoorShow';

/** The first of each ensemble's people is its director. */
export const DEMO_ENSEMBLES = [
  {
    ensemble: { name: 'Lakeshore Marching Band', kind: 'field' },
    files: fieldShowFiles,
    people: [
      {
        email: 'director@stepoff.test',
        name: 'Dana Whitfield',
        role: 'director',
        performerLabel: null,
      },
      {
        email: 'staff@stepoff.test',
        name: 'Marcus Oyelaran',
        role: 'staff',
        performerLabel: null,
      },
      {
        email: 'leader@stepoff.test',
        name: 'Priya Raman',
        role: 'leader',
        performerLabel: 'T1',
      },
      {
        email: 'student@stepoff.test',
        name: 'Theo Alvarez',
        role: 'student',
        performerLabel: 'T3',
      },
      {
        email: 'unlinked@stepoff.test',
        name: 'June Park',
        role: 'student',
        performerLabel: null,
      },
      {
        email: 'waiting@stepoff.test',
        name: 'Sam Kowalski',
        role: 'pending',
        performerLabel: null,
      },
    ],
  },
  {
    ensemble: { name: 'Lakeshore Winter Guard', kind: 'indoor' },
    files: indoorShowFiles,
    people: [
      {
        email: 'guard-director@stepoff.test',
        name: 'Renee Castillo',
        role: 'director',
        performerLabel: null,
      },
      {
        email: 'guard-student@stepoff.test',
        name: 'Imani Brooks',
        role: 'student',
        performerLabel: 'G3',
      },
    ],
  },
] as const;

/** Fills a development API through its own routes. An ensemble that is already there is left as it is. */
export async function seedDemo(apiUrl: string): Promise<void> {
  for (const { ensemble, files, people } of DEMO_ENSEMBLES) {
    const [director, ...members] = people;
    const band = await foundEnsemble(apiUrl, ensemble, director).catch(
      (error: unknown) => {
        if (!hasStatus(error, 409)) {
          throw error;
        }
      },
    );
    if (band) {
      for (const { role, performerLabel, ...identity } of members) {
        await band.admit({ role, performerLabel }, identity);
      }
      const { status, message } = await band.upload(await files());
      if (status !== 'ready') {
        throw new Error(`The demo show was refused: ${message}`);
      }
    }
  }
}
