import { createContext, useContext } from 'react';
import {
  Text as PlainText,
  StyleSheet,
  useWindowDimensions,
  type TextProps,
} from 'react-native';

import { textStyles, type ColorRole, type TextKind } from '@/theme/theme';
import { useColors } from '@/theme/useColors';

/** The active view's font scale, on drill screens. */
export const TextScale = createContext(1);

/** How much larger than usual text is here, by the view's setting and the system's together. */
export const useTextScale = (): number =>
  useContext(TextScale) * useWindowDimensions().fontScale;

type Props = TextProps & {
  kind?: TextKind;
  tone?: ColorRole;
  centered?: boolean;
};

const kinds = StyleSheet.create(textStyles);
const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});

export function Text({
  kind = 'body',
  tone = 'ink',
  centered,
  style,
  ...rest
}: Props) {
  const color = useColors()[tone];
  const scale = useContext(TextScale);
  const { fontSize, lineHeight } = textStyles[kind];
  return (
    <PlainText
      {...rest}
      style={[
        styles.text,
        kinds[kind],
        { color },
        scale !== 1 && {
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
        },
        centered && styles.centered,
        style,
      ]}
    />
  );
}
