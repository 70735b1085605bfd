/**
 * Upright, the field lies between the figures. One-handed, the controls run up
 * that edge. Sideways, everything else stands in a column beside the field.
 */
import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import { size, space } from '@/theme/theme';

import { TextScale, useTextScale } from '../Text';

import { ShowNotices } from './ShowNotices';

export type DrillScreenName = 'DrillBook' | 'FieldView' | 'CountFollower';

const BAR_DP = size.control + space.sm;

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: space.sm,
    marginHorizontal: space.md,
    marginVertical: space.sm,
  },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spread: { gap: 0, justifyContent: 'space-between' },
  rail: { position: 'absolute', bottom: 0, gap: space.sm },
  oneLeftRail: { left: 0 },
  oneRightRail: { right: 0 },
  oneLeft: { marginLeft: BAR_DP },
  oneRight: { marginRight: BAR_DP },
  spaced: { gap: space.sm },
  sideBySide: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.md,
  },
  mirrored: { flexDirection: 'row-reverse' },
  side: {
    width: 350,
    maxWidth: '56%',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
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

/** Sideways, the title lies over the body's column, which must start below it. */
const HeadHeight = createContext(size.control);

type FrameProps = {
  name: DrillScreenName;
  head: ReactNode;
  controls: ReactNode;
  children: ReactNode;
};

/** The title and the controls, which stay while the body changes. */
export function DrillFrame({ name, head, controls, children }: FrameProps) {
  const { hand, sideways, compact } = useDrillLayout(name);
  const [headHeight, setHeadHeight] = useState(size.control);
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

  return sideways ? (
    <View
      style={[
        styles.screen,
        styles.sideBySide,
        hand === 'oneLeft' && styles.mirrored,
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <HeadHeight value={headHeight}>{children}</HeadHeight>
      </View>
      <View style={styles.side}>
        <View
          onLayout={({ nativeEvent }) =>
            setHeadHeight(nativeEvent.layout.height)
          }
        >
          {head}
        </View>
        {bar}
      </View>
    </View>
  ) : (
    <View style={styles.screen}>
      {head}
      <View style={styles.body}>{children}</View>
      {bar}
    </View>
  );
}

type BodyProps = {
  name: DrillScreenName;
  /** What the eye should find first. */
  lead: ReactNode;
  /** The field, which takes all spare room. */
  stage: ReactNode;
  details: ReactNode;
  /** A new one starts at the top. */
  subject?: unknown;
};

export function DrillBody({ name, lead, stage, details, subject }: BodyProps) {
  const scroller = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [subject]);
  const { hand, sideways, height } = useDrillLayout(name);
  const headHeight = useContext(HeadHeight);
  const leadClearsRail = height > 500 + 140 * useTextScale() ** 2;
  const opening = (
    <>
      <ShowNotices />
      {lead}
    </>
  );
  const column = (
    <ScrollView
      ref={scroller}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      tabIndex={0}
    >
      {hand && !sideways ? (
        <>
          <View style={[styles.spaced, !leadClearsRail && styles[hand]]}>
            {opening}
          </View>
          <View style={[styles.content, styles[hand]]}>
            {stage}
            {details}
          </View>
        </>
      ) : (
        <>
          {opening}
          {!sideways && stage}
          {details}
        </>
      )}
    </ScrollView>
  );

  return sideways ? (
    <View style={[styles.sideBySide, hand === 'oneLeft' && styles.mirrored]}>
      <View style={styles.body}>{stage}</View>
      <View
        style={[
          styles.side,
          { paddingTop: headHeight + space.sm, paddingBottom: BAR_DP },
        ]}
      >
        {column}
      </View>
    </View>
  ) : (
    column
  );
}
