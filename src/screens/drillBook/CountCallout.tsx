import { RoundButton } from '@/components/ActionButton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Scene } from '@/hooks/useScene';
import { useSettings } from '@/hooks/useSettings';
import { useShow } from '@/store/ShowContext';
import { space } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';
import { joined } from '@/utils/joined';
import type { Move } from '@core/drill/move';
import { countEvents, spotText } from '@core/drill/pageWords';
import type { Surface } from '@core/drill/surface';

const useStyles = makeStyles(colors => ({
  callout: {
    paddingLeft: space.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.accentWash,
  },
}));

/** The coordinate of a count along the way, while the page is paused on one. */
export function CountCallout({
  surface,
  move,
  count,
}: {
  surface: Surface;
  move: Move;
  count: Scene['count'];
}) {
  const styles = useStyles();
  const { player } = useShow();
  const { wording } = useSettings().preferences;
  if (typeof count !== 'number' || count >= move.counts) {
    return null;
  }
  return (
    <Row gap="none" testID="count-callout" style={styles.callout}>
      <Stack fill>
        <Text kind="small">
          <Text kind="smallStrong" tone="accent">
            {joined(`Count ${count}`, countEvents(move, count).text)}
          </Text>
          {` · ${spotText(surface, move.spots[count], wording)}`}
        </Text>
      </Stack>
      <RoundButton
        label="Back to the set's dot"
        glyph="close"
        look="quiet"
        onPress={() =>
          player.seek({ ...player.state.get(), count: move.counts })
        }
      />
    </Row>
  );
}
