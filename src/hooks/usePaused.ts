import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useShow } from '@/store/ShowContext';

/** Stops the show on a screen that has no button to stop it. */
export function usePaused(): void {
  const { player } = useShow();
  useFocusEffect(useCallback(() => player.pause(), [player]));
}
