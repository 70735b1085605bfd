import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/theme';

import { Stack } from './Stack';
import { Text } from './Text';

const styles = StyleSheet.create({ spaced: { marginTop: space.md } });

/** `spaced` is for a label among the rows of a list. */
export const GroupLabel = ({
  spaced,
  children,
}: {
  spaced?: boolean;
  children: ReactNode;
}) => (
  <Text kind="caps" tone="muted" role="heading" style={spaced && styles.spaced}>
    {children}
  </Text>
);

/** Part of a screen, under a small capital label. */
export const Group = ({
  label,
  hint,
  children,
}: {
  label: string;
  hint?: string;
  children: ReactNode;
}) => (
  <Stack gap="sm">
    <GroupLabel>{label}</GroupLabel>
    {children}
    {hint ? (
      <Text kind="small" tone="muted">
        {hint}
      </Text>
    ) : null}
  </Stack>
);
