import { firstRelease } from './001-firstRelease';

/** In order. A released migration never changes: add another. */
export const MIGRATIONS = [firstRelease];
