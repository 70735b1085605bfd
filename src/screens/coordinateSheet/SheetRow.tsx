import { StyleSheet } from 'react-native';

import { usePanelStyles } from '@/components/Panel';
import { Row } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { space } from '@/theme/theme';
import { unbroken } from '@/utils/unbroken';
import type { Coordinate } from '@core/drill/coordinates';

import type { SheetEntry } from './rows';

type Props = {
  entry: SheetEntry;
  coordinate: Coordinate;
  current: boolean;
  onPress: () => void;
};

const styles = StyleSheet.create({
  row: { gap: space.xs },
  head: { justifyContent: 'space-between', rowGap: 0 },
});

export function SheetRow({ entry, coordinate, current, onPress }: Props) {
  const { panel, padded, chosen } = usePanelStyles();
  return (
    <Tappable
      onPress={onPress}
      style={[panel, padded, styles.row, current && chosen]}
    >
      <Row wrap style={styles.head}>
        <Text kind="small" tone="muted">
          <Text kind="smallStrong" tone="accent">
            {entry.title}
          </Text>
          {entry.subtitle && ` · ${entry.subtitle}`}
        </Text>
        {entry.largeStep ? (
          <Tag tone="warning" glyph="warning" label={`${entry.pace}, large`} />
        ) : (
          <Text kind="smallFigure">{entry.pace}</Text>
        )}
      </Row>
      <Text kind="strong">{`${coordinate.sideToSide}\n${coordinate.frontToBack}`}</Text>
      {entry.change !== null && (
        <Text kind="smallStrong" tone="warning">
          {entry.change}
        </Text>
      )}
      {entry.crossings !== null && (
        <Row>
          <Tag tone="ink" label={entry.crossings} />
        </Row>
      )}
      {entry.details.length > 0 && (
        <Text kind="small" tone="muted">
          {unbroken(entry.details.join('\n'))}
        </Text>
      )}
    </Tappable>
  );
}
