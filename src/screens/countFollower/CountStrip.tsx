import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useDrillLayout } from '@/components/drill/DrillLayout';
import { Tappable } from '@/components/Tappable';
import { Text, useTextScale } from '@/components/Text';
import { useShow } from '@/store/ShowContext';
import { corner, size } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';
import type { Move } from '@core/drill/move';
import { countEvents } from '@core/drill/pageWords';
import { range } from '@core/lists';

/** Upright, the rest is the field's. */
const SHARE_OF_HEIGHT = { upright: 0.22, sideways: 0.4 };
const CELL_DP = size.control + 4;

const useStyles = makeStyles(colors => ({
  strip: { flexGrow: 0 },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flex: 1,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corner.md,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  crossing: { backgroundColor: colors.ink, borderColor: colors.ink },
  current: {
    backgroundColor: colors.accent,
    borderColor: colors.ink,
    borderWidth: 3,
  },
}));

type CellProps = {
  move: Move;
  count: number;
  current: boolean;
  columns: number;
  height: number;
};

const CountCell = memo(
  ({ move, count, current, columns, height }: CellProps) => {
    const styles = useStyles();
    const { player } = useShow();
    const { crossings, holds, turns, midway, text } = countEvents(move, count);
    const crosses = crossings.length > 0;
    const marks = [
      midway && '◇',
      ...crossings.map(each => each.lineName.replace(/^line /, '')),
      turns && 'turn',
      holds && 'hold',
    ];
    const filled = current || crosses;
    return (
      <Tappable
        role="radio"
        aria-checked={current}
        aria-label={text ? `Count ${count}, ${text}` : `Count ${count}`}
        onPress={() => {
          player.pause();
          player.seek({ ...player.state.get(), count });
        }}
        style={{ width: `${99.99 / columns}%`, height }}
      >
        <View
          style={[
            styles.cell,
            crosses && styles.crossing,
            current && styles.current,
          ]}
        >
          <Text
            kind="listedFigure"
            tone={filled ? 'ground' : holds ? 'muted' : 'ink'}
          >
            {count}
          </Text>
          <Text
            kind="tiny"
            tone={filled ? 'ground' : 'muted'}
            numberOfLines={1}
          >
            {marks.filter(Boolean).join(' ') || '\u00a0'}
          </Text>
        </View>
      </Tappable>
    );
  },
);

/** Every count of the set, marked with its crossings, holds, turns and the midway. It keeps the current one in view. */
export function CountStrip({ move, count }: { move: Move; count: number }) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(360);
  const scale = Math.max(1, useTextScale());
  const height = CELL_DP * scale;
  const columns =
    [8, 6, 4, 3].find(each => width / each >= size.control * scale) ?? 2;
  const screen = useDrillLayout('CountFollower');
  const share = SHARE_OF_HEIGHT[screen.sideways ? 'sideways' : 'upright'];
  const rowsInView = Math.max(1, Math.floor((screen.height * share) / height));
  const row = Math.floor((count - 1) / columns);
  const topRow = Math.max(0, row - Math.floor((rowsInView - 1) / 2));
  const keepInView = useCallback(
    () =>
      scroller.current?.scrollTo({
        y: topRow * height,
        animated: false,
      }),
    [topRow, height],
  );
  useEffect(keepInView, [keepInView]);

  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      // Android scrolls before it adds a longer set's rows, and stops at the old end.
      onContentSizeChange={keepInView}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
      style={[styles.strip, { maxHeight: rowsInView * height }]}
      contentContainerStyle={styles.cells}
    >
      {range(1, move.counts).map(each => (
        <CountCell
          key={each}
          move={move}
          count={each}
          current={each === count}
          columns={columns}
          height={height}
        />
      ))}
    </ScrollView>
  );
}
