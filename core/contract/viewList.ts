/** Changes to a user's views that leave exactly one active. The phone and the server both use them. */
import type { CustomView } from './settings';

function withOneActive(views: CustomView[], chosen?: CustomView): CustomView[] {
  const active = chosen ?? views.find(view => view.active) ?? views[0];
  return views.map(view => ({ ...view, active: view === active }));
}

export function withView(views: CustomView[], saved: CustomView): CustomView[] {
  const next = views.some(view => view.id === saved.id)
    ? views.map(view => (view.id === saved.id ? saved : view))
    : [...views, saved];
  return withOneActive(next, saved.active ? saved : undefined);
}

/** The last view stays, since one must be active. */
export function withoutView(views: CustomView[], id: string): CustomView[] {
  const rest = views.filter(view => view.id !== id);
  return rest.length > 0 ? withOneActive(rest) : views;
}
