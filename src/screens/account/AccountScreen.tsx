import { useState } from 'react';

import { ConfirmTray } from '@/components/ConfirmTray';
import { Menu, MenuRow } from '@/components/Menu';
import { Notice } from '@/components/Notice';
import { ScreenShell } from '@/components/ScreenShell';
import { useObserved } from '@/hooks/useObserved';
import { useTask } from '@/hooks/useTask';
import { useGo } from '@/navigation/useGo';
import { useStanding, useWorkspace } from '@/store/WorkspaceContext';
import { quantity } from '@core/words';

import { DeleteAccountTray } from './DeleteAccountTray';
import { PasswordTray } from './PasswordTray';

export function AccountScreen() {
  const go = useGo();
  const { notes, signOut } = useWorkspace();
  const { user, member } = useStanding();
  const unsent = useObserved(notes.entries).filter(
    entry => entry.unsent,
  ).length;
  const leaving = useTask(signOut);
  const [tray, setTray] = useState<'password' | 'signOut' | 'delete' | null>(
    null,
  );
  const close = () => setTray(null);

  return (
    <ScreenShell title="Account" subtitle={user.email}>
      <Menu>
        <MenuRow
          glyph="key"
          title="Change password"
          onPress={() => setTray('password')}
        />
        {member?.role === 'director' && (
          <MenuRow
            glyph="members"
            title="Join another ensemble"
            onPress={() => go.navigate('Join')}
          />
        )}
        <MenuRow
          glyph="signOut"
          title="Sign out"
          trailing={null}
          disabled={leaving.busy}
          onPress={() => (unsent > 0 ? setTray('signOut') : leaving.run())}
        />
      </Menu>
      <Notice text={leaving.problem} />
      <Menu>
        <MenuRow
          glyph="delete"
          title="Delete account"
          danger
          onPress={() => setTray('delete')}
        />
      </Menu>

      {tray === 'password' && <PasswordTray onClose={close} />}
      {tray === 'delete' && <DeleteAccountTray onClose={close} />}
      {tray === 'signOut' && (
        <ConfirmTray
          title="Sign out with unsent notes?"
          message={`Your changes to ${quantity(unsent, 'note')} are only on this phone, and signing out drops them. Connect first to keep them.`}
          confirmLabel="Drop them and sign out"
          onConfirm={signOut}
          onClose={close}
        />
      )}
    </ScreenShell>
  );
}
