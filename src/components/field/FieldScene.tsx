import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import type { CustomView } from '@core/contract/settings';
import type { Page } from '@core/drill/page';
import type { Song } from '@core/drill/show';
import { shapesOf } from '@core/drill/surface';
import { stepOffCount } from '@core/drill/timing';
import { trackOf } from '@core/drill/unpacking';

import {
  MovingCaptions,
  OwnMark,
  ownMarkSize,
  StillCaptions,
} from './Captions';
import type { Neighbor } from './crowd';
import { CrowdDots, dotSizeDp } from './CrowdDots';
import { LiveContext, SightContext } from './fieldContext';
import { layOutNames } from './nameLayout';
import { PathLayer } from './PathLayer';
import { layOutPaths, type PathDetail } from './pathLayout';
import { LandmarkRuler, NumberRuler } from './Rulers';
import { ShapeView } from './ShapeView';
import { StillLayer } from './StillLayer';
import { SurfaceLayer } from './SurfaceLayer';
import type { FieldCamera } from './useCamera';

export type SceneProps = {
  camera: FieldCamera;
  song: Song;
  setCounts: number[];
  songCount: DerivedValue<number>;
  setIndex: number;
  /** The count that everybody stands on, or why they don't. */
  count: number | 'playing' | 'scrubbing';
  /** The selected performer's, if there is one. */
  page: Page | null;
  detail: PathDetail;
  neighbors: Neighbor[];
  view: Pick<CustomView, 'symbolScale' | 'fontScale'>;
  gridLines: boolean;
  mediaUris: Record<string, string | undefined>;
  /** Drawn over the paths, in the still layer. */
  children?: ReactNode;
};

const CAPTION_FONT_DP = 11;
/** A drill book page names those who are near. The whole field names all that fit, or all that keep the frame rate. */
const MOST_CAPTIONS = { page: 10, moving: 20, still: 400 };

const styles = StyleSheet.create({
  scene: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
});

/** The one drawing of a field, for every screen: surface, covers, performers, paths and names. */
export const FieldScene = memo((props: SceneProps) => {
  const {
    camera,
    song,
    setCounts,
    songCount,
    setIndex,
    count,
    page,
    detail,
    neighbors,
    view,
    mediaUris,
  } = props;
  const { lens, viewport, settled } = camera;
  const { liveLens } = camera.rig;
  const { width, height } = viewport;
  const { symbolScale } = view;
  const { counts } = song.sets[setIndex];
  const fontDp = CAPTION_FONT_DP * view.fontScale;
  const pathScale = symbolScale * (detail === 'plain' ? 0.7 : 1);
  const ownTrack = page && trackOf(page.performer, song.sets);
  const ownText =
    page?.performer[
      page.performer.labelOrigin === 'blank' ? 'symbol' : 'label'
    ] ?? '';

  const sight = useMemo(() => ({ lens, viewport }), [lens, viewport]);
  const live = useMemo(
    () => ({ liveLens, songCount, setCounts }),
    [liveLens, songCount, setCounts],
  );
  const scrubbing = count === 'scrubbing';
  const paths = useMemo(
    () =>
      page && !scrubbing
        ? layOutPaths(page, detail, lens, viewport, pathScale)
        : null,
    [page, scrubbing, detail, lens, viewport, pathScale],
  );

  const ownBox = useMemo(
    () => ownMarkSize(ownText, symbolScale),
    [ownText, symbolScale],
  );
  const { names, captions } = useMemo(
    () =>
      layOutNames({
        ...sight,
        surface: song.surface,
        setIndex,
        counts: typeof count === 'number' ? [count] : [counts / 2, 0, counts],
        // Fingers on the field or the scrubber need every frame.
        neighbors: settled && count !== 'scrubbing' ? neighbors : [],
        own: ownTrack && { track: ownTrack, ...ownBox },
        paths,
        dotDp: dotSizeDp(sight.lens, symbolScale),
        fontDp,
        most: MOST_CAPTIONS[
          detail !== 'plain' ? 'page' : count === 'playing' ? 'moving' : 'still'
        ],
      }),
    [
      sight,
      song,
      setIndex,
      count,
      counts,
      settled,
      neighbors,
      ownTrack,
      ownBox,
      paths,
      symbolScale,
      fontDp,
      detail,
    ],
  );

  const shapes = useMemo(() => {
    const [first, last] = scrubbing
      ? [0, Infinity]
      : [stepOffCount(setCounts, setIndex), setCounts[setIndex] + 1];
    return shapesOf(song.surface).map(
      (shape, index) =>
        shape.placements.some(
          ({ fromCount, toCount }) => fromCount <= last && toCount >= first,
        ) && (
          <ShapeView
            key={index}
            shape={shape}
            uri={mediaUris[shape.picturePath ?? '']}
          />
        ),
    );
  }, [song, setCounts, setIndex, scrubbing, mediaUris]);

  return width === 0 ? null : (
    <View aria-hidden style={[styles.scene, { width, height }]}>
      <LiveContext value={live}>
        <SightContext value={sight}>
          <StillLayer>
            <SurfaceLayer surface={song.surface} gridLines={props.gridLines}>
              {shapes}
            </SurfaceLayer>
          </StillLayer>
          <LandmarkRuler names={names} />
          <CrowdDots neighbors={neighbors} scale={symbolScale} />
          <StillLayer>
            {count !== 'playing' && (
              <StillCaptions captions={captions} fontDp={fontDp} />
            )}
            {paths && <PathLayer layout={paths} scale={pathScale} />}
            {props.children}
          </StillLayer>
          {count === 'playing' && (
            <MovingCaptions captions={captions} fontDp={fontDp} />
          )}
          {ownTrack && (detail !== 'book' || count !== counts) && (
            <OwnMark track={ownTrack} text={ownText} scale={symbolScale} />
          )}
          <NumberRuler surface={song.surface} />
        </SightContext>
      </LiveContext>
    </View>
  );
});
