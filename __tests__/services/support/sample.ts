import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { emptyDisk } from './disk';

/** A phone as a release left it. */
export function sampleDisk(name) {
  const inSample = (...path) => join(__dirname, '../../stored', name, ...path);
  const jsonIn = file => JSON.parse(readFileSync(inSample(file), 'utf8'));
  const files = readdirSync(inSample('files'), { recursive: true })
    .filter(path => statSync(inSample('files', path)).isFile())
    .map(path => [path, new Blob([readFileSync(inSample('files', path))])]);
  return {
    ...emptyDisk(),
    files: new Map(files),
    records: new Map(Object.entries(jsonIn('records.json'))),
    session: jsonIn('keystore.json'),
  };
}
