import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { observable } from '@/utils/observable';

import { useObserved } from './useObserved';

/** How long a tray is in the way after it closes. One that is unmounted cannot tell when it has faded. */
const FADE_MS = Platform.select({ ios: 600, default: 0 });

const line = observable<{ id: string }[]>([]);

/**
 * Whether a tray may show: its screen is in front, and those that came before it
 * have gone. iOS never presents a modal that is asked for while another is up.
 */
export function useTrayTurn(): boolean {
  const id = useId();
  const focused = useIsFocused();

  useLayoutEffect(() => {
    if (!focused) {
      return undefined;
    }
    const place = { id };
    const leave = () => line.set(line.get().filter(each => each !== place));
    line.set([...line.get(), place]);
    return () => void setTimeout(leave, FADE_MS);
  }, [id, focused]);

  return useObserved(line).at(0)?.id === id && focused;
}
