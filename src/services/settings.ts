import { z } from 'zod';

import { hasStatus } from '@/api/ApiError';
import type { UserApi } from '@/api/routes';
import { observable } from '@/utils/observable';
import { takingTurns } from '@/utils/turns';
import {
  customViewSchema,
  preferencesSchema,
  type CustomView,
  type Preferences,
} from '@core/contract/settings';
import { syncSchema } from '@core/contract/sync';
import { withoutView, withView } from '@core/contract/viewList';

import type { Locker } from './locker';

const settingsSchema = syncSchema.pick({ views: true, preferences: true });
export type Settings = z.infer<typeof settingsSchema>;

const editSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('saveView'), view: customViewSchema }),
  z.object({ kind: z.literal('removeView'), id: z.string() }),
  z.object({
    kind: z.literal('preferences'),
    change: preferencesSchema.partial(),
  }),
]);
type Edit = z.infer<typeof editSchema>;

const storedSchema = z.object({
  synced: settingsSchema,
  unsent: z.array(editSchema),
});

function applied({ views, preferences }: Settings, edit: Edit): Settings {
  switch (edit.kind) {
    case 'saveView':
      return { preferences, views: withView(views, edit.view) };
    case 'removeView':
      return { preferences, views: withoutView(views, edit.id) };
    case 'preferences':
      return { views, preferences: { ...preferences, ...edit.change } };
  }
}

/** Views and preferences: the server's last word, with this phone's unsent edits laid over it. */
export async function openSettings(
  api: UserApi,
  locker: Locker,
  first: Settings,
  onChange: () => void,
) {
  const records = locker.records('settings', storedSchema);
  let stored = (await records.read('all')) ?? {
    synced: settingsSchema.parse(first),
    unsent: [],
  };
  const current = observable(stored.unsent.reduce(applied, stored.synced));
  const inTurn = takingTurns();

  function store(next: typeof stored): Promise<void> {
    stored = next;
    const settings = stored.unsent.reduce(applied, stored.synced);
    // Each sync brings equal objects, which must not redraw a field that is playing.
    if (JSON.stringify(settings) !== JSON.stringify(current.get())) {
      current.set(settings);
    }
    return inTurn(() => records.write({ all: stored }));
  }

  const edit = (next: Edit) =>
    store({ ...stored, unsent: [...stored.unsent, next] }).then(onChange);

  function send(next: Edit): Promise<void> {
    if (next.kind === 'saveView') {
      const { id, ...view } = next.view;
      return api.putView(id, view);
    }
    return next.kind === 'removeView'
      ? api.deleteView(next.id)
      : api.putPreferences(applied(stored.synced, next).preferences);
  }

  return {
    current,
    saveView: (view: CustomView) => edit({ kind: 'saveView', view }),
    removeView: (id: string) => edit({ kind: 'removeView', id }),
    changePreferences: (change: Partial<Preferences>) =>
      edit({ kind: 'preferences', change }),
    merge: ({ views, preferences }: Settings) =>
      store({ ...stored, synced: { views, preferences } }),
    push: async () => {
      while (stored.unsent.length > 0) {
        const [next] = stored.unsent;
        try {
          await send(next);
        } catch (error) {
          // An edit that can never be taken, such as an eleventh view, must not block the rest.
          if (hasStatus(error, 400, 409)) {
            await store({ ...stored, unsent: stored.unsent.slice(1) });
          }
          throw error;
        }
        await store({
          synced: applied(stored.synced, next),
          unsent: stored.unsent.slice(1),
        });
      }
    },
  };
}
