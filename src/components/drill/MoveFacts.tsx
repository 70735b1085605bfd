import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/theme';
import { unbroken } from '@/utils/unbroken';
import type { Crossing } from '@core/drill/crossings';
import type { Move } from '@core/drill/move';
import {
  crossingsText,
  distanceText,
  landingsText,
  legsText,
  SHAPE_TEXT,
  stepSizeText,
  theLine,
  turnsText,
} from '@core/drill/phrases';
import { capitalized, quantity } from '@core/words';

import { Panel } from '../Panel';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { Text, useTextScale } from '../Text';

const LEAST_WIDTH_DP = 116;

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
});

const lines = (...texts: (string | false | null)[]) =>
  unbroken(texts.filter(Boolean).join('\n'));

/** A line with no side, such as the 50, would read as one more count. */
const lineText = (crossing: Crossing) =>
  crossing.line === crossing.lineName
    ? capitalized(theLine(crossing))
    : crossing.line;

function crossingsHeading({ crossings, hashCrossings }: Move): string {
  if (crossings.length === 0 && hashCrossings.length > 0) {
    return 'Yard lines';
  }
  return crossings.length > 1 ? 'Crosses on' : 'Crosses';
}

/** The two things to know while marching: how big the steps are, and when each line goes by. */
export const MoveFacts = memo(({ move }: { move: Move }) => {
  const fact = [styles.fact, { flexBasis: LEAST_WIDTH_DP * useTextScale() }];
  const { crossings, hashCrossings } = move;
  const shape =
    move.shape === 'hold'
      ? `For ${quantity(move.counts, 'count')}`
      : `${capitalized(SHAPE_TEXT[move.shape])}, ${distanceText(move.distanceSteps)}`;
  const countWidth =
    1 + Math.max(...crossings.map(({ count }) => `${count}`.length));
  const how = lines(legsText(move.legs), turnsText(move.turns));
  const alsoMet = lines(
    crossings.length === 1 && lineText(crossings[0]),
    hashCrossings.length > 0 && capitalized(crossingsText(hashCrossings)),
    landingsText(move),
  );

  return (
    <View style={styles.facts}>
      <Panel gap="none" testID="step-size" accessible style={fact}>
        <Text kind="caps" tone="muted">
          Step size
        </Text>
        <Text kind="figure" tone={move.largeStep ? 'warning' : 'ink'}>
          {stepSizeText(move.stepSize)}
        </Text>
        {move.largeStep && (
          <Row>
            <Tag label="Large step" tone="warning" glyph="warning" />
          </Row>
        )}
        {how ? <Text kind="smallStrong">{how}</Text> : null}
        <Text kind="small" tone="muted">
          {unbroken(shape)}
        </Text>
      </Panel>
      <Panel gap="none" testID="crossings" accessible style={fact}>
        <Text kind="caps" tone="muted">
          {crossingsHeading(move)}
        </Text>
        {crossings.length > 1 ? (
          crossings.map((crossing, index) => (
            <Text key={index} kind="small">
              <Text kind="listedFigure">
                {`${crossing.count}`.padEnd(countWidth, '\u00a0')}
              </Text>
              {lineText(crossing)}
            </Text>
          ))
        ) : (
          <Text kind="figure" tone={crossings.length > 0 ? 'ink' : 'muted'}>
            {crossings.length > 0 ? `count ${crossings[0].count}` : 'None'}
          </Text>
        )}
        {alsoMet ? (
          <Text kind="small" tone="muted">
            {alsoMet}
          </Text>
        ) : null}
      </Panel>
    </View>
  );
});
