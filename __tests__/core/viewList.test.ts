import { DEFAULT_VIEW } from '@core/contract/settings';
import { withoutView, withView } from '@core/contract/viewList';

const view = (id, active = false) => ({ ...DEFAULT_VIEW, id, active });
const views = [view('a'), view('b', true)];

test('saving an active view makes it the only one', () => {
  expect(withView(views, view('a', true))).toEqual([
    view('a', true),
    view('b'),
  ]);
  expect(withView(views, view('c', true))).toEqual([
    view('a'),
    view('b'),
    view('c', true),
  ]);
});

test('saving an inactive view leaves one active', () => {
  expect(withView(views, view('c'))).toEqual([...views, view('c')]);
  expect(withView(views, view('b'))).toEqual([view('a', true), view('b')]);
});

test('deleting the active view activates the first, and the last view stays', () => {
  expect(withoutView(views, 'b')).toEqual([view('a', true)]);
  expect(withoutView([view('a', true)], 'a')).toEqual([view('a', true)]);
});
