import { format } from 'date-fns/format';
import { useState } from 'react';

import { ConfirmTray } from '@/components/ConfirmTray';
import { Group } from '@/components/Group';
import { Menu, MenuRow } from '@/components/Menu';
import { ScreenShell } from '@/components/ScreenShell';
import { Text } from '@/components/Text';
import { Tray } from '@/components/Tray';
import { useMember } from '@/hooks/useMember';
import type { AppScreenProps } from '@/types/navigation';
import { can, type Role } from '@core/contract/members';

import { LinkTray } from './LinkTray';
import { ROLES } from './roles';

const GIVEN_ROLES = ['student', 'leader', 'staff', 'director'] as const;

export function MemberScreen({ route }: AppScreenProps<'Member'>) {
  const {
    member,
    busy,
    change,
    remove,
    signInCode,
    issueSignInCode,
    hideSignInCode,
  } = useMember(route.params.member);
  const [tray, setTray] = useState<'link' | 'remove' | null>(null);
  const close = () => setTray(null);
  const name = member.name || member.email;

  /** A student who is let in needs a spot next, so the cast comes up by itself. */
  const giveRole = (role: Role) =>
    change({ role }, () => {
      if (
        member.role === 'pending' &&
        !member.performerLabel &&
        !can(role, 'manageDrill')
      ) {
        setTray('link');
      }
    });

  return (
    <ScreenShell title={name} subtitle={member.name ? member.email : undefined}>
      <Group
        label="Role"
        hint={
          member.role === 'pending'
            ? 'They see nothing until you pick a role.'
            : undefined
        }
      >
        <Menu>
          {GIVEN_ROLES.map(role => (
            <MenuRow
              key={role}
              {...ROLES[role]}
              chosen={role === member.role}
              disabled={busy}
              onPress={() => giveRole(role)}
            />
          ))}
        </Menu>
      </Group>
      <Menu>
        <MenuRow
          glyph="link"
          title="Linked spot"
          detail={member.performerLabel ?? 'None'}
          disabled={busy}
          onPress={() => setTray('link')}
        />
        {member.role !== 'director' && member.role !== 'pending' && (
          <MenuRow
            glyph="key"
            title="Issue a sign-in code"
            detail="For a forgotten password"
            onPress={issueSignInCode}
          />
        )}
        <MenuRow
          glyph="delete"
          title="Remove from ensemble"
          danger
          onPress={() => setTray('remove')}
        />
      </Menu>

      {tray === 'link' && (
        <LinkTray
          label={member.performerLabel}
          onClose={close}
          onLink={performerLabel => {
            close();
            change({ performerLabel });
          }}
        />
      )}
      {tray === 'remove' && (
        <ConfirmTray
          title={`Remove ${name}?`}
          message="The drill leaves their phone at its next sync. They can ask to join again with the invite code."
          confirmLabel="Remove member"
          onConfirm={remove}
          onClose={close}
        />
      )}
      {signInCode && (
        <Tray
          title="Sign-in code"
          subtitle={member.email}
          onClose={hideSignInCode}
        >
          <Text
            kind="code"
            selectable
            centered
            allowFontScaling={false}
            testID="sign-in-code"
          >
            {signInCode.code}
          </Text>
          <Text tone="muted">
            {`It works once, until ${format(signInCode.expiresAt, 'p')}. They enter it under "Forgot your password?" and choose a new password.`}
          </Text>
        </Tray>
      )}
    </ScreenShell>
  );
}
