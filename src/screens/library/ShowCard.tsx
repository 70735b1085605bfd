import { format } from 'date-fns/format';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ActionButton, RoundButton } from '@/components/ActionButton';
import { Glyph } from '@/components/Glyph';
import { usePanelStyles } from '@/components/Panel';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Holding } from '@/services/drill/drillCache';
import { space } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';
import type { DrillFile } from '@core/contract/drillFiles';
import { quantity } from '@core/words';

import { badgeOf } from './badge';

type Props = {
  file: DrillFile;
  holding: Holding;
  onOpen: () => void;
  onRetry: () => void;
  /** Absent for those who may not delete. */
  onDelete?: () => void;
};

const useStyles = makeStyles(colors => ({
  face: { alignItems: 'flex-start', backgroundColor: colors.panel },
  about: { flex: 1, gap: space.xs, padding: space.lg },
  delete: { margin: space.md, marginLeft: 0 },
  behind: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerWash,
  },
}));

export function ShowCard({ file, holding, onOpen, onRetry, onDelete }: Props) {
  const styles = useStyles();
  const { panel } = usePanelStyles();
  const swipe = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);
  const ready = file.status === 'ready';
  const added = format(file.uploadedAt, 'MMM d, yyyy');
  const [problem, ...causes] =
    (file.message ?? holding.problem)?.split('\n') ?? [];

  const about = (
    <>
      <Text kind="coordinate">{file.title}</Text>
      <Text kind="small" tone="muted">
        {ready ? `${quantity(file.songCount, 'song')} · ${added}` : added}
      </Text>
      <Row>
        <Tag {...badgeOf(file, holding)} />
      </Row>
      {holding.progress !== undefined && (
        <ProgressBar label="Download" share={holding.progress} />
      )}
      {problem ? (
        <Text kind="smallStrong" tone="danger">
          {problem}
        </Text>
      ) : null}
      {causes.length > 0 && <Text kind="small">{causes.join('\n')}</Text>}
    </>
  );

  return (
    <Swipeable
      ref={swipe}
      enabled={onDelete !== undefined}
      overshootRight={false}
      containerStyle={panel}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Glyph name="delete" tone="danger" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={() => {
        swipe.current?.close();
        onDelete?.();
      }}
    >
      <Row gap="none" style={styles.face}>
        {ready ? (
          <Tappable
            // A swipe that the system cancels never reports that it closed.
            onTouchStart={() => (swiping.current = false)}
            onPress={() => !swiping.current && onOpen()}
            style={styles.about}
          >
            {about}
          </Tappable>
        ) : (
          <View style={styles.about}>
            {about}
            <Row>
              <ActionButton
                label="Pick files again"
                look="soft"
                onPress={onRetry}
              />
            </Row>
          </View>
        )}
        {onDelete && (
          <RoundButton
            label={`Delete ${file.title}`}
            glyph="delete"
            onPress={onDelete}
            style={styles.delete}
          />
        )}
      </Row>
    </Swipeable>
  );
}
