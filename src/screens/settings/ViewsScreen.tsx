import { ActionButton, RoundButton } from '@/components/ActionButton';
import { Menu, MenuRow } from '@/components/Menu';
import { Notice } from '@/components/Notice';
import { ScreenShell } from '@/components/ScreenShell';
import { Row, Stack } from '@/components/Stack';
import { useViews } from '@/hooks/useViews';
import { useGo } from '@/navigation/useGo';
import { LIMITS } from '@core/contract/limits';

import { viewSummary } from './viewNames';

export function ViewsScreen() {
  const go = useGo();
  const { views, full, save, create } = useViews();
  return (
    <ScreenShell
      title="Views"
      subtitle="Tap one to use it"
      footer={
        <ActionButton
          label="New view"
          glyph="add"
          disabled={full}
          onPress={create}
        />
      }
    >
      <Stack gap="sm">
        {full && (
          <Notice
            tone="accent"
            text={`You can keep ${LIMITS.viewsPerUser} views. Delete one to make another.`}
          />
        )}
        {views.map(view => (
          <Row key={view.id}>
            <Stack fill>
              <Menu>
                <MenuRow
                  title={view.name}
                  detail={viewSummary(view)}
                  chosen={view.active}
                  onPress={() => save({ ...view, active: true })}
                />
              </Menu>
            </Stack>
            <RoundButton
              label={`Edit ${view.name}`}
              glyph="edit"
              onPress={() => go.navigate('ViewEditor', { viewId: view.id })}
            />
          </Row>
        ))}
      </Stack>
    </ScreenShell>
  );
}
