import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls back when the app comes to the front ("active") or leaves it ("background"). */
export function useAppState(status: AppStateStatus, onEnter: () => void): void {
  const enter = useEffectEvent(onEnter);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      now => now === status && enter(),
    );
    return () => subscription.remove();
  }, [status]);
}
