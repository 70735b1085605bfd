import { ActionButton, RoundButton } from '@/components/ActionButton';
import { ScreenShell } from '@/components/ScreenShell';
import { StatusMessage } from '@/components/StatusMessage';
import { SyncNotice } from '@/components/SyncNotice';
import { useGo } from '@/navigation/useGo';
import { useStanding } from '@/store/WorkspaceContext';

export function WaitingScreen() {
  const go = useGo();
  const { ensemble } = useStanding();
  return (
    <ScreenShell
      root
      title="Almost in"
      subtitle={ensemble?.name}
      pinned={<SyncNotice />}
      actions={
        <RoundButton
          label="Account"
          glyph="account"
          onPress={() => go.navigate('Account')}
        />
      }
      footer={
        <ActionButton
          label="Use another code"
          look="plain"
          onPress={() => go.navigate('Join')}
        />
      }
    >
      <StatusMessage
        glyph="waiting"
        message="Waiting for your director"
        detail="Once they give you a role, this screen moves on by itself."
      />
    </ScreenShell>
  );
}
