import type { Perspective } from '@core/contract/settings';

export const SIDE_NAMES: Record<Perspective, string> = {
  performer: 'Performer side',
  director: 'Director side',
};
