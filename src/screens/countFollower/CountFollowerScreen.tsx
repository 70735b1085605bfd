import { useRef } from 'react';

import { CoordinatePanel } from '@/components/drill/CoordinatePanel';
import { DrillBody } from '@/components/drill/DrillLayout';
import { DrillScreen } from '@/components/drill/DrillScreen';
import { FieldStage, type FieldControls } from '@/components/drill/FieldStage';
import { NoPerformer } from '@/components/drill/ShowNotices';
import { Text } from '@/components/Text';
import { usePageField } from '@/hooks/usePageField';
import { useCurrentSet, usePlayback } from '@/hooks/usePlayback';
import { joined } from '@/utils/joined';
import { measuresText } from '@core/drill/measures';
import { countEvents } from '@core/drill/pageWords';
import { paceText } from '@core/drill/phrases';
import { capitalized } from '@core/words';

import { CountStrip } from './CountStrip';

export function CountFollowerScreen() {
  const current = useCurrentSet();
  const { song, set, page } = current;
  const count = usePlayback(playback => playback.count);
  const field = usePageField(current, 'move');
  const controls = useRef<FieldControls>(null);
  const events = page && countEvents(page.move, count);
  return (
    <DrillScreen
      name="CountFollower"
      title={
        set.counts > 0 ? `Count ${count} of ${set.counts}` : 'Starting spot'
      }
      subtitle={joined(`Set ${set.number}`, measuresText(set))}
      fieldActions={{ controls }}
    >
      <DrillBody
        name="CountFollower"
        lead={
          page && (
            <CoordinatePanel
              surface={song.surface}
              spot={page.move.spots[count]}
            >
              <Text
                kind="smallStrong"
                tone={events?.crossings.length ? 'accent' : 'muted'}
              >
                {capitalized(
                  events?.text ||
                    (events?.leg ? paceText(events.leg) : 'Ready'),
                )}
              </Text>
            </CoordinatePanel>
          )
        }
        stage={
          page ? <FieldStage {...field} controls={controls} /> : <NoPerformer />
        }
        details={
          page &&
          set.counts > 0 && <CountStrip move={page.move} count={count} />
        }
      />
    </DrillScreen>
  );
}
