import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme/theme';

type Props = ViewProps & {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbors leave. */
  fill?: boolean;
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

/** Children one under another. */
export const Stack = ({ gap = 'md', fill, style, ...rest }: Props) => (
  <View
    {...rest}
    style={[gap !== 'none' && { gap: space[gap] }, fill && styles.fill, style]}
  />
);

/** Children side by side. */
export const Row = ({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }) => (
  <Stack {...rest} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />
);
