import type { FallbackProps } from 'react-error-boundary';

import { messageOf } from '@/api/ApiError';

import { ActionButton } from './ActionButton';
import { StatusMessage } from './StatusMessage';

/** Takes the place of the screens if one of them fails to draw. */
export const CrashScreen = ({ error, resetErrorBoundary }: FallbackProps) => (
  <StatusMessage
    glyph="warning"
    message="Stepoff hit a problem. Your drill and saved notes are safe."
    detail={messageOf(error)}
  >
    <ActionButton label="Start again" onPress={() => resetErrorBoundary()} />
  </StatusMessage>
);
