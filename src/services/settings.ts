import { z } from 'zod';

import { hasStatus } from '@/api/ApiError';
import type { UserApi } from '@/api/routes';
import { observable, sameJson } from '@/utils/observable';
import { takingTurns } from '@/utils/turns';
import { LIMITS } from '@core/contract/limits';
import {
  customViewSchema,
  preferencesSchema,
  viewWriteSchema,
  type CustomView,
  type Preferences,
} from '@core/contract/settings';
import { syncSchema } from '@core/contract/sync';
import { withoutView, withView } from '@core/contract/viewList';

import { checked } from './checked';
import type { Locker } from './locker';

const settingsSchema = syncSchema.pick({ views: true, preferences: true });
export type Settings = z.infer<typeof settingsSchema>;

/** An edit holds only what it changes, so that it undoes nothing that another phone did. */
const editSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('addView'), view: customViewSchema }),
  z.object({
    kind: z.literal('changeView'),
    id: z.string(),
    change: viewWriteSchema.partial(),
  }),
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
    case 'addView':
      return { preferences, views: withView(views, edit.view) };
    case 'changeView': {
      const view = views.find(each => each.id === edit.id);
      return {
        preferences,
        views: view ? withView(views, { ...view, ...edit.change }) : views,
      };
    }
    case 'removeView':
      return { preferences, views: withoutView(views, edit.id) };
    case 'preferences':
      return { views, preferences: { ...preferences, ...edit.change } };
  }
}

function editThatSaves(view: CustomView, views: CustomView[]): Edit {
  const before = views.find(each => each.id === view.id);
  if (before) {
    const changed = Object.entries(view).filter(
      ([key, value]) => value !== before[key as keyof CustomView],
    );
    return {
      kind: 'changeView',
      id: view.id,
      change: Object.fromEntries(changed),
    };
  }
  if (views.length >= LIMITS.viewsPerUser) {
    throw new Error(
      `You can keep up to ${LIMITS.viewsPerUser} views. Delete one first.`,
    );
  }
  return { kind: 'addView', view };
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
  const latest = () => stored.unsent.reduce(applied, stored.synced);
  const current = observable(latest(), sameJson);
  const inTurn = takingTurns();

  function store(next: typeof stored): Promise<void> {
    stored = next;
    current.set(latest());
    return inTurn(() => records.write({ all: stored }));
  }

  async function edit(next: Edit) {
    const unsent = [...stored.unsent, checked(editSchema, next)];
    await store({ ...stored, unsent }).finally(onChange);
  }

  async function send(next: Edit): Promise<void> {
    const { views, preferences } = applied(stored.synced, next);
    if (next.kind === 'preferences') {
      return api.putPreferences(preferences);
    }
    if (next.kind === 'removeView') {
      return api.deleteView(next.id);
    }
    const id = next.kind === 'addView' ? next.view.id : next.id;
    const view = views.find(each => each.id === id);
    return view && api.putView(id, viewWriteSchema.parse(view));
  }

  /** Edits build on each other, so only one that can never be taken, such as an eleventh view, is passed over. */
  async function push(): Promise<void> {
    const refusals: unknown[] = [];
    while (stored.unsent.length > 0) {
      const [next] = stored.unsent;
      let { synced } = stored;
      try {
        await send(next);
        synced = applied(synced, next);
      } catch (error) {
        if (!hasStatus(error, 400, 409)) {
          throw error;
        }
        refusals.push(error);
      }
      await store({ synced, unsent: stored.unsent.slice(1) });
    }
    if (refusals.length > 0) {
      throw refusals[0];
    }
  }

  return {
    current,
    saveView: async (view: CustomView) =>
      edit(editThatSaves(view, current.get().views)),
    removeView: (id: string) => edit({ kind: 'removeView', id }),
    changePreferences: (change: Partial<Preferences>) =>
      edit({ kind: 'preferences', change }),
    merge: ({ views, preferences }: Settings) =>
      store({ ...stored, synced: { views, preferences } }),
    push,
  };
}
