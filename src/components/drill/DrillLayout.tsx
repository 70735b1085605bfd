import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import { size, space } from '@/theme/theme';

import { TextScale, useTextScale } from '../Text';

export type DrillScreenName = 'DrillBook' | 'FieldView' | 'CountFollower';

type DrillParts = {
  name: DrillScreenName;
  head: ReactNode;
  /** What the eye should find first. */
  lead: ReactNode;
  /** The field, which takes all spare room. */
  stage: ReactNode;
  details: ReactNode;
  controls: ReactNode;
};

const RAIL_DP = size.control + space.sm;

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  content: { flexGrow: 1, gap: space.sm },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rail: { position: 'absolute', bottom: space.sm, gap: space.sm },
  oneLeftRail: { left: space.md },
  oneRightRail: { right: space.md },
  oneLeft: { marginLeft: RAIL_DP },
  oneRight: { marginRight: RAIL_DP },
  spaced: { gap: space.sm },
  sideBySide: { flexDirection: 'row', gap: space.md },
  mirrored: { flexDirection: 'row-reverse' },
  side: { width: 350, maxWidth: '56%', gap: space.sm },
  spread: { gap: 0, justifyContent: 'space-between' },
});

/** How a drill screen is arranged on this screen, under the active view. */
export function useDrillLayout(name: DrillScreenName) {
  const { width, height } = useWindowDimensions();
  const { layout } = useSettings().view;
  // A tablet on its side is tall enough to give the whole field its whole width.
  const sideways = width > height && (name !== 'FieldView' || height < 600);
  return {
    hand: layout === 'standard' ? null : layout,
    sideways,
    height,
    /** Whether the bar has room only for round buttons. */
    compact: layout !== 'standard' || width < (sideways ? 660 : 375),
  };
}

/** Upright, the field lies between the figures. One-handed, the controls run up that edge. Sideways, all stands beside the field. */
export function DrillLayout({
  name,
  head,
  lead,
  stage,
  details,
  controls,
}: DrillParts) {
  const { hand, sideways, height, compact } = useDrillLayout(name);
  const leadClearsRail = height > 500 + 140 * useTextScale() ** 2;
  const bar = (
    <TextScale value={1}>
      <View
        testID="controls"
        style={
          hand && !sideways
            ? [styles.rail, styles[`${hand}Rail`]]
            : [styles.bar, sideways && compact && styles.spread]
        }
      >
        {controls}
      </View>
    </TextScale>
  );

  if (sideways) {
    return (
      <View
        style={[
          styles.screen,
          styles.sideBySide,
          hand === 'oneLeft' && styles.mirrored,
        ]}
      >
        {stage}
        <View style={styles.side}>
          {head}
          <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
            {lead}
            {details}
          </ScrollView>
          {bar}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.screen}>
      {head}
      <ScrollView
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        tabIndex={0}
      >
        {hand ? (
          <>
            <View style={[styles.spaced, !leadClearsRail && styles[hand]]}>
              {lead}
            </View>
            <View style={[styles.content, styles[hand]]}>
              {stage}
              {details}
            </View>
          </>
        ) : (
          <>
            {lead}
            {stage}
            {details}
          </>
        )}
      </ScrollView>
      {bar}
    </View>
  );
}
