import type { ComponentProps } from 'react';

import { corner, space } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';

import { Stack } from './Stack';

export const usePanelStyles = makeStyles(colors => ({
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: corner.lg,
    overflow: 'hidden',
  },
  padded: { paddingHorizontal: space.md + 2, paddingVertical: space.md - 2 },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.accent },
}));

/** A rounded card on the plain ground. */
export function Panel({
  style,
  gap = 'xs',
  ...rest
}: ComponentProps<typeof Stack>) {
  const styles = usePanelStyles();
  return (
    <Stack {...rest} gap={gap} style={[styles.panel, styles.padded, style]} />
  );
}
