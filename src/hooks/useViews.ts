import { v4 as newId } from 'uuid';

import { useGo } from '@/navigation/useGo';
import { useWorkspace } from '@/store/WorkspaceContext';
import { showBanner, showFailure } from '@/utils/banner';
import { LIMITS } from '@core/contract/limits';
import {
  DEFAULT_VIEW,
  type CustomView,
  type ViewWrite,
} from '@core/contract/settings';

import { useSettings } from './useSettings';

const LONGEST_STEM = 36;

export function useViews() {
  const go = useGo();
  const { settings } = useWorkspace();
  const { views } = useSettings();
  const save = (view: CustomView) =>
    void settings.saveView(view).catch(showFailure);

  function add(model: ViewWrite, stem: string) {
    let number = 2;
    const nameWith = (n: number) =>
      `${stem.replace(/ \d+$/, '').slice(0, LONGEST_STEM)} ${n}`;
    while (views.some(view => view.name === nameWith(number))) {
      number++;
    }
    const view = {
      ...model,
      id: newId(),
      name: nameWith(number),
      active: false,
    };
    save(view);
    go.navigate('ViewEditor', { viewId: view.id });
  }

  return {
    views,
    full: views.length >= LIMITS.viewsPerUser,
    save,
    create: () => add(DEFAULT_VIEW, 'View'),
    duplicate: (view: CustomView) => {
      add(view, view.name);
      showBanner('You are now editing the copy');
    },
    rename: (view: CustomView, name: string) =>
      settings.saveView({ ...view, name }),
    remove: (view: CustomView) => {
      go.goBack();
      return settings.removeView(view.id);
    },
  };
}
