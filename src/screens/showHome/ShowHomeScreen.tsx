import { useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { CoordinatePanel } from '@/components/drill/CoordinatePanel';
import { DrillTray, type TrayName } from '@/components/drill/DrillTray';
import { ShowNotices, useAbsenceText } from '@/components/drill/ShowNotices';
import { PerformerButton } from '@/components/drill/titleButtons';
import { Group } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { ScreenShell } from '@/components/ScreenShell';
import { Tile, Tiles } from '@/components/Tiles';
import { usePaused } from '@/hooks/usePaused';
import { useCurrentSet } from '@/hooks/usePlayback';
import { useGo } from '@/navigation/useGo';
import { useShow } from '@/store/ShowContext';
import { useCan } from '@/store/WorkspaceContext';
import { joined } from '@/utils/joined';
import { sum } from '@core/lists';
import { quantity } from '@core/words';

import { SongCard } from './SongCard';

export function ShowHomeScreen() {
  const go = useGo();
  const { show, title } = useShow();
  const { song, set, page } = useCurrentSet();
  const absence = useAbsenceText();
  const manages = useCan('manageDrill');
  const [tray, setTray] = useState<TrayName | null>(null);
  usePaused();

  return (
    <ScreenShell
      title={title}
      subtitle={joined(
        quantity(show.songs.length, 'song'),
        quantity(sum(show.songs.map(each => each.sets.length)), 'set'),
      )}
      actions={<PerformerButton openTray={setTray} />}
      footer={
        <ActionButton
          label="Drill Book View"
          glyph="book"
          onPress={() => go.navigate('DrillBook')}
        />
      }
    >
      <Group
        label={
          page
            ? `${page.performer.label} at set ${set.number}`
            : `Set ${set.number}`
        }
      >
        <ShowNotices />
        {page ? (
          <CoordinatePanel surface={song.surface} spot={page.move.dot} />
        ) : (
          <Notice tone="warning" glyph="link" text={absence} />
        )}
        <Tiles>
          <Tile
            title="Field View"
            glyph="field"
            onPress={() => go.navigate('FieldView')}
          />
          <Tile
            title="My Coordinate Sheet"
            glyph="sheet"
            onPress={() => go.navigate('CoordinateSheet')}
          />
          <Tile
            title="Count Follower"
            glyph="counts"
            onPress={() => go.navigate('CountFollower')}
          />
          <Tile
            title="Notes"
            glyph="notes"
            onPress={() => go.navigate('Notes')}
          />
        </Tiles>
      </Group>
      <Group label="Songs">
        {show.songs.map((each, songIndex) => (
          <SongCard key={each.id} songIndex={songIndex} />
        ))}
        {manages && (
          <ActionButton
            label="Edit songs and music"
            glyph="edit"
            look="quiet"
            onPress={() => go.navigate('ShowSummary', { showId: show.id })}
          />
        )}
      </Group>
      {tray && <DrillTray name={tray} onChange={setTray} />}
    </ScreenShell>
  );
}
