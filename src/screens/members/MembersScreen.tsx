import { useState } from 'react';
import { SectionList, Share } from 'react-native';

import { ActionButton, RoundButton } from '@/components/ActionButton';
import { ConfirmTray } from '@/components/ConfirmTray';
import { GroupLabel } from '@/components/Group';
import { Menu, MenuRow } from '@/components/Menu';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { ScreenShell, useShellStyles } from '@/components/ScreenShell';
import { Row } from '@/components/Stack';
import { Awaiting } from '@/components/StatusMessage';
import { Text } from '@/components/Text';
import { useFetched } from '@/hooks/useFetched';
import { useGo } from '@/navigation/useGo';
import { useStanding, useWorkspace } from '@/store/WorkspaceContext';
import { showFailure } from '@/utils/banner';
import { groupBy } from '@core/lists';

import { standingText } from './roles';

function InvitePanel() {
  const { api, andSync } = useWorkspace();
  const { ensemble } = useStanding();
  const [renewing, setRenewing] = useState(false);
  const share = () =>
    void Share.share({
      message: `Join ${ensemble?.name} in Stepoff with the code ${ensemble?.inviteCode}`,
    }).catch(showFailure);
  return (
    <Panel gap="sm">
      <GroupLabel>Invite code</GroupLabel>
      <Text
        kind="code"
        selectable
        maxFontSizeMultiplier={1.5}
        testID="invite-code"
      >
        {ensemble?.inviteCode}
      </Text>
      <Row wrap>
        <ActionButton
          grow
          label="Share"
          glyph="share"
          look="soft"
          onPress={share}
        />
        <ActionButton
          grow
          label="New code"
          glyph="renew"
          look="soft"
          onPress={() => setRenewing(true)}
        />
      </Row>
      {renewing && (
        <ConfirmTray
          title="Make a new invite code?"
          message="The old code stops working. Those who have already joined stay."
          confirmLabel="Replace the code"
          onConfirm={() => andSync(api.renewInviteCode())}
          onClose={() => setRenewing(false)}
        />
      )}
    </Panel>
  );
}

export function MembersScreen() {
  const go = useGo();
  const { list } = useShellStyles();
  const { ensemble } = useStanding();
  const members = useFetched(useWorkspace().api.members);
  const sections = [
    ...groupBy(members.data ?? [], ({ role }) =>
      role === 'pending' ? 'Waiting for a role' : 'In the ensemble',
    ),
  ].map(([key, data]) => ({ key, data }));

  return (
    <ScreenShell
      title="Members"
      subtitle={ensemble?.name}
      scrolls={false}
      pinned={members.data && <Notice text={members.problem} />}
      actions={
        <RoundButton label="Refresh" glyph="renew" onPress={members.reload} />
      }
    >
      <SectionList
        sections={sections}
        contentContainerStyle={list}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={InvitePanel}
        ListEmptyComponent={
          <Awaiting problem={members.problem} retry={members.reload} />
        }
        renderSectionHeader={({ section }) => (
          <GroupLabel
            spaced
          >{`${section.key} · ${section.data.length}`}</GroupLabel>
        )}
        renderItem={({ item: member }) => (
          <Menu>
            <MenuRow
              title={member.name || member.email}
              detail={
                member.role === 'pending' ? member.email : standingText(member)
              }
              glyph={member.role === 'pending' ? 'waiting' : 'account'}
              onPress={() => go.navigate('Member', { member })}
            />
          </Menu>
        )}
      />
    </ScreenShell>
  );
}
