import { useMemo, type ReactNode } from 'react';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';

import { Stack } from '@/components/Stack';

const TURN_DP = 48;

/** A sideways swipe across its children turns the page. */
export function PageSwipe({
  onTurn,
  children,
}: {
  onTurn: (step: 1 | -1) => void;
  children: ReactNode;
}) {
  const swipe = usePanGesture(
    useMemo(
      (): PanGestureConfig => ({
        disableReanimated: true,
        activeOffsetX: [-16, 16],
        failOffsetY: [-14, 14],
        onDeactivate: ({ translationX }) => {
          if (Math.abs(translationX) > TURN_DP) {
            onTurn(translationX < 0 ? 1 : -1);
          }
        },
      }),
      [onTurn],
    ),
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Stack gap="sm" collapsable={false}>
        {children}
      </Stack>
    </GestureDetector>
  );
}
