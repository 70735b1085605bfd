import { useRoute } from '@react-navigation/native';
import type { RefObject } from 'react';

import { usePlayback } from '@/hooks/usePlayback';
import { useGo } from '@/navigation/useGo';
import { SPEEDS } from '@/services/player/Player';
import { useShow } from '@/store/ShowContext';

import { ActionButton, RoundButton } from '../ActionButton';
import { Segmented } from '../Segmented';
import { Row } from '../Stack';
import { Tile, Tiles } from '../Tiles';

import type { TrayName } from './DrillTray';
import type { FieldControls } from './FieldStage';

/** A button for each gesture on the field. */
export type FieldActions = {
  controls: RefObject<FieldControls | null>;
  follow?: () => void;
};

const ZOOM = 1.6;
const SPEED_OPTIONS = Object.fromEntries(
  [...SPEEDS].reverse().map(speed => [`${speed}×`, `${speed}×`]),
);

const SCREENS = [
  { name: 'CountFollower', title: 'Count Follower', glyph: 'counts' },
  { name: 'CoordinateSheet', title: 'Coordinate Sheet', glyph: 'sheet' },
  { name: 'Notes', title: 'Notes', glyph: 'notes' },
] as const;

/** Every control of a drill screen that its bar has no room for, within reach of either thumb. */
export function MoreMenu({
  openTray,
  fieldActions,
}: {
  openTray: (name: TrayName | null) => void;
  fieldActions?: FieldActions;
}) {
  const go = useGo();
  const route = useRoute();
  const { player, pick } = useShow();
  const speed = usePlayback(playback => playback.speed);
  const looping = usePlayback(playback => playback.loop !== null);
  const closing = (action: () => void) => () => {
    openTray(null);
    action();
  };

  return (
    <>
      <Tiles>
        <Tile
          title="Go to a set"
          glyph="sets"
          onPress={() => openTray('sets')}
        />
        {pick && (
          <Tile
            title="Pick a performer"
            glyph="members"
            onPress={() => openTray('performers')}
          />
        )}
        {SCREENS.filter(({ name }) => name !== route.name).map(
          ({ name, ...tile }) => (
            <Tile
              key={name}
              {...tile}
              onPress={closing(() =>
                go.navigate(name, undefined, { pop: true }),
              )}
            />
          ),
        )}
        <Tile
          title={looping ? 'Stop looping' : 'Loop some sets'}
          glyph="loop"
          onPress={
            looping
              ? closing(() => player.setLoop(null))
              : () => openTray('loop')
          }
        />
        <Tile
          title="Views"
          glyph="views"
          onPress={closing(() => go.navigate('Views'))}
        />
        <Tile
          title="Preferences"
          glyph="preferences"
          onPress={closing(() => go.navigate('Preferences'))}
        />
        <Tile
          title="Show Home"
          glyph="back"
          onPress={closing(() => go.popTo('ShowHome'))}
        />
      </Tiles>
      <Segmented
        label="Speed"
        options={SPEED_OPTIONS}
        value={`${speed}×`}
        onChange={chosen => player.setSpeed(parseFloat(chosen))}
      />
      {fieldActions && (
        <Row wrap>
          <RoundButton
            grow
            label="Zoom out"
            glyph="zoomOut"
            onPress={() => fieldActions.controls.current?.zoomBy(1 / ZOOM)}
          />
          <RoundButton
            grow
            label="Zoom in"
            glyph="zoomIn"
            onPress={() => fieldActions.controls.current?.zoomBy(ZOOM)}
          />
          <ActionButton
            grow
            label="Fit"
            look="plain"
            onPress={closing(() => fieldActions.controls.current?.fit())}
          />
          {fieldActions.follow && (
            <ActionButton
              grow
              label="Follow me"
              look="plain"
              onPress={closing(fieldActions.follow)}
            />
          )}
        </Row>
      )}
    </>
  );
}
