import { useState } from 'react';

import { ActionButton, RoundButton } from '@/components/ActionButton';
import { ConfirmTray } from '@/components/ConfirmTray';
import { Group } from '@/components/Group';
import { Menu, MenuRow } from '@/components/Menu';
import { PromptTray } from '@/components/PromptTray';
import { ScreenShell } from '@/components/ScreenShell';
import { Segmented } from '@/components/Segmented';
import { StatusMessage } from '@/components/StatusMessage';
import { StepperRow } from '@/components/StepperRow';
import { useViews } from '@/hooks/useViews';
import type { AppScreenProps } from '@/types/navigation';
import {
  NEAREST_RANGE,
  SCALE_RANGE,
  viewWriteSchema,
  type ViewWrite,
} from '@core/contract/settings';
import { quantity } from '@core/words';

import { LABEL_STYLES, LAYOUTS, NEIGHBORS } from './viewNames';

const asScale = (value: number) => ({
  value,
  shown: `${Math.round(value * 100)}%`,
  step: 0.25,
  range: SCALE_RANGE,
});

export function ViewEditorScreen({ route }: AppScreenProps<'ViewEditor'>) {
  const { views, full, save, duplicate, rename, remove } = useViews();
  const [tray, setTray] = useState<'rename' | 'delete' | null>(null);
  const close = () => setTray(null);
  const view = views.find(each => each.id === route.params.viewId);
  if (!view) {
    return (
      <ScreenShell title="View">
        <StatusMessage glyph="views" message="This view has been deleted." />
      </ScreenShell>
    );
  }
  const change = (next: Partial<ViewWrite>) => save({ ...view, ...next });

  return (
    <ScreenShell
      title={view.name}
      subtitle={view.active ? 'In use' : 'Not in use'}
      actions={
        <RoundButton
          label="Rename view"
          glyph="edit"
          onPress={() => setTray('rename')}
        />
      }
      footer={
        !view.active && (
          <ActionButton
            label="Use this view"
            onPress={() => change({ active: true })}
          />
        )
      }
    >
      <Group label="Layout">
        <Segmented
          label="Layout"
          options={LAYOUTS}
          value={view.layout}
          onChange={layout => change({ layout })}
        />
      </Group>
      <Group label="Neighbors">
        <Segmented
          label="Neighbors"
          options={NEIGHBORS}
          value={view.neighbors}
          onChange={neighbors => change({ neighbors })}
        />
        {view.neighbors === 'nearest' && (
          <Menu>
            <StepperRow
              title="Neighbors shown"
              value={view.nearestN}
              shown={quantity(view.nearestN, 'performer')}
              step={1}
              range={NEAREST_RANGE}
              onChange={nearestN => change({ nearestN })}
            />
          </Menu>
        )}
      </Group>
      <Group label="Beside each dot">
        <Segmented
          label="Label style"
          options={LABEL_STYLES}
          value={view.labelStyle}
          onChange={labelStyle => change({ labelStyle })}
        />
      </Group>
      <Menu>
        <StepperRow
          title="Symbol size"
          {...asScale(view.symbolScale)}
          onChange={symbolScale => change({ symbolScale })}
        />
        <StepperRow
          title="Text size"
          {...asScale(view.fontScale)}
          onChange={fontScale => change({ fontScale })}
        />
      </Menu>
      <Menu>
        <MenuRow
          glyph="copy"
          title="Duplicate"
          trailing={null}
          disabled={full}
          onPress={() => duplicate(view)}
        />
        <MenuRow
          glyph="delete"
          title="Delete"
          danger
          disabled={views.length === 1}
          onPress={() => setTray('delete')}
        />
      </Menu>

      {tray === 'rename' && (
        <PromptTray
          title="Rename view"
          input={{ label: 'View name' }}
          initial={view.name}
          schema={viewWriteSchema.shape.name}
          onSave={name => rename(view, name)}
          onClose={close}
        />
      )}
      {tray === 'delete' && (
        <ConfirmTray
          title={`Delete ${view.name}?`}
          message="It is deleted from all your phones."
          confirmLabel="Delete view"
          onConfirm={() => remove(view)}
          onClose={close}
        />
      )}
    </ScreenShell>
  );
}
