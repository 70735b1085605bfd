import { View } from 'react-native';

import { corner, size, space } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';

import { Tappable } from './Tappable';
import { Text } from './Text';

type Props<Value extends string> = {
  label: string;
  options: Record<NoInfer<Value>, string>;
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** Only as wide as its words. On a phone, segments that grow take all the room that their row has. */
  snug?: boolean;
};

const useStyles = makeStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.xl,
    backgroundColor: colors.panel,
    outlineColor: colors.outline,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -1,
  },
  segment: {
    flexShrink: 1,
    minHeight: size.control,
    minWidth: size.control,
    padding: space.xs,
  },
  grown: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.xl - space.xs,
  },
  chosen: { backgroundColor: colors.accent },
}));

/** One of a few choices, all in view. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  snug,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map(option => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => option !== value && onChange(option)}
          style={[styles.segment, !snug && styles.grown]}
        >
          <View style={[styles.face, option === value && styles.chosen]}>
            <Text
              kind="smallStrong"
              tone={option === value ? 'ground' : 'ink'}
              centered
            >
              {options[option]}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}
