import { memo } from 'react';
import { View } from 'react-native';

import { useSetNotes } from '@/hooks/useSetNotes';
import { useGo } from '@/navigation/useGo';
import { useShow } from '@/store/ShowContext';
import { corner, size, space } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';

import { RoundButton } from '../ActionButton';
import { Glyph } from '../Glyph';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const useStyles = makeStyles(colors => ({
  performer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: size.control,
    minWidth: size.control,
    maxWidth: 104,
    paddingHorizontal: space.md - 2,
    borderRadius: corner.round,
    backgroundColor: colors.accentWash,
  },
  count: {
    position: 'absolute',
    right: -2,
    top: -2,
    minWidth: 19,
    borderRadius: corner.md - 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));

/** Whose drill this is. For those who may see others, it opens the picker. */
export const PerformerButton = memo(
  ({ openTray }: { openTray: (tray: 'performers') => void }) => {
    const styles = useStyles();
    const { label, pick } = useShow();
    const text = (
      <Text
        kind="strong"
        tone="accent"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    );
    if (!pick) {
      return label !== null && <View style={styles.performer}>{text}</View>;
    }
    return (
      <Tappable
        aria-label={`Performer ${label}`}
        onPress={() => openTray('performers')}
        style={styles.performer}
      >
        {text}
        <Glyph name="down" tone="accent" size={16} />
      </Tappable>
    );
  },
);

export const NotesButton = memo(() => {
  const styles = useStyles();
  const go = useGo();
  const { length } = useSetNotes();
  return (
    <View>
      <RoundButton
        label={length > 0 ? `Notes, ${length} of yours` : 'Notes'}
        glyph="notes"
        onPress={() => go.navigate('Notes')}
      />
      {length > 0 && (
        <View aria-hidden style={styles.count}>
          <Text
            kind="smallStrong"
            tone="ground"
            centered
            allowFontScaling={false}
          >
            {length}
          </Text>
        </View>
      )}
    </View>
  );
});
