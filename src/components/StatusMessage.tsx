import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { corner, space } from '@/theme/theme';
import { makeStyles, useColors } from '@/theme/useColors';

import { ActionButton } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = {
  /** Without one, a spinner turns. */
  glyph?: GlyphName;
  message: string;
  detail?: string;
  children?: ReactNode;
};

const useStyles = makeStyles(colors => ({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  disc: {
    padding: space.lg,
    borderRadius: corner.round,
    backgroundColor: colors.accentWash,
  },
}));

/** What a screen shows while it loads, or when it has nothing to show. */
export function StatusMessage({ glyph, message, detail, children }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Stack style={styles.status}>
      <View style={styles.disc}>
        {glyph ? (
          <Glyph name={glyph} tone="accent" size={28} />
        ) : (
          <ActivityIndicator color={colors.accent} aria-hidden />
        )}
      </View>
      <Text kind="strong" centered>
        {message}
      </Text>
      {detail ? (
        <Text tone="muted" centered>
          {detail}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

/** Stands in for something that is on its way from the server, or that failed to come. */
export const Awaiting = ({
  problem,
  retry,
}: {
  problem?: string | null;
  retry: () => void;
}) =>
  problem ? (
    <StatusMessage glyph="offline" message={problem}>
      <ActionButton label="Try again" look="soft" onPress={retry} />
    </StatusMessage>
  ) : (
    <StatusMessage message="Loading…" />
  );
