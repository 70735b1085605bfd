import { readFile, rm } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

import { throwAwayDatabase } from '@dev/api/databases';
import { temporaryFolder } from '@dev/api/temporaryFolder';
import { foundEnsemble, type Band } from '@dev/demo/people';
import { startHost, type Host } from '@dev/host/host';

import { closer, opener, openerMusic } from './drill';
import { Phone } from './Phone';

type Scene = {
  newPhone: () => Promise<Phone>;
  phone: Phone;
  /** An ensemble with nobody but its director. */
  band: Band;
  /** Theo, who marches T3. */
  student: Awaited<ReturnType<Band['admit']>>;
  /** "Embers": the opener with its music, and the closer in silence. */
  show: Awaited<ReturnType<Band['upload']>>;
};

export const test = base.extend<Scene, { host: Host }>({
  host: [
    async ({}, provide) => {
      const { APP_SCRIPT = '', DATABASE_URL } = process.env;
      const script = readFile(APP_SCRIPT, 'utf8');
      const mediaDir = await temporaryFolder();
      const database = DATABASE_URL
        ? await throwAwayDatabase(DATABASE_URL)
        : null;
      const host = await startHost({
        mediaDir,
        databaseUrl: database?.url,
        script: () => script,
      });
      await provide(host);
      await host.close();
      await database?.drop();
      await rm(mediaDir, { recursive: true });
    },
    { scope: 'worker' },
  ],

  newPhone: async ({ browser, host }, provide) => {
    const errors: unknown[] = [];
    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      page.on('pageerror', error => errors.push(error.stack || error.message));
      // A screen that fails to draw is caught and logged. A refused request is logged too, and is no fault.
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !message.text().startsWith('Failed to load resource')
        ) {
          errors.push(message.text());
        }
      });
      return Phone.on(page, host);
    });
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(errors, 'errors on the page').toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),

  band: async ({ host }, provide) =>
    provide(
      await foundEnsemble(
        host.apiUrl,
        { name: 'Ridge Band', kind: 'field' },
        { name: 'Dana' },
      ),
    ),

  student: async ({ band }, provide) =>
    provide(
      await band.admit(
        { role: 'student', performerLabel: 'T3' },
        { name: 'Theo' },
      ),
    ),

  show: async ({ band }, provide) =>
    provide(await band.upload([opener(), openerMusic(), closer()])),
});

export { expect };
export { shows } from './Phone';
