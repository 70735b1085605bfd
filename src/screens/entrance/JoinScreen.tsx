import { ScreenShell } from '@/components/ScreenShell';
import { Text } from '@/components/Text';
import { useStanding } from '@/store/WorkspaceContext';

import { JoinForm } from './JoinForm';

export function JoinScreen() {
  const { ensemble, member } = useStanding();
  return (
    <ScreenShell title="Join with a code">
      <Text tone="muted">
        {member?.role === 'director'
          ? `Made ${ensemble?.name} by mistake? If you are alone in it and it has no drill, joining another ensemble closes it.`
          : `This takes back your request to join ${ensemble?.name}.`}
      </Text>
      <JoinForm />
    </ScreenShell>
  );
}
