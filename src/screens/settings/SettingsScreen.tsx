import { Group } from '@/components/Group';
import { Menu, MenuRow } from '@/components/Menu';
import { ScreenShell } from '@/components/ScreenShell';
import { useSettings } from '@/hooks/useSettings';
import { useGo } from '@/navigation/useGo';
import { useCan, useStanding } from '@/store/WorkspaceContext';

import { standingText } from '../members/roles';

export function SettingsScreen() {
  const go = useGo();
  const { user, member, ensemble } = useStanding();
  const { view } = useSettings();
  const directs = useCan('manageMembers');
  return (
    <ScreenShell
      title="Settings"
      subtitle={member ? standingText(member) : undefined}
    >
      <Group label="On the field">
        <Menu>
          <MenuRow
            glyph="views"
            title="Views"
            detail={`Using ${view.name}`}
            onPress={() => go.navigate('Views')}
          />
          <MenuRow
            glyph="preferences"
            title="Preferences"
            detail="Side, wording, grid and audio"
            onPress={() => go.navigate('Preferences')}
          />
        </Menu>
      </Group>
      <Group label="People">
        <Menu>
          {directs && (
            <MenuRow
              glyph="members"
              title="Members"
              detail={ensemble?.name}
              onPress={() => go.navigate('Members')}
            />
          )}
          <MenuRow
            glyph="account"
            title="Account"
            detail={user.email}
            onPress={() => go.navigate('Account')}
          />
        </Menu>
      </Group>
    </ScreenShell>
  );
}
