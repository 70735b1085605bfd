import { useState } from 'react';

import { DrillBody, useDrillLayout } from '@/components/drill/DrillLayout';
import { DrillScreen } from '@/components/drill/DrillScreen';
import { FieldStage } from '@/components/drill/FieldStage';
import { FieldTool } from '@/components/drill/FieldTools';
import { useAbsenceText } from '@/components/drill/ShowNotices';
import { Notice } from '@/components/Notice';
import { useCurrentSet } from '@/hooks/usePlayback';
import { useWholeField } from '@/hooks/useWholeField';
import { useShow } from '@/store/ShowContext';

import { LiveCoordinate } from './LiveCoordinate';
import { PerformerSheet } from './PerformerSheet';
import { Timeline } from './Timeline';

export function FieldViewScreen() {
  const { pick } = useShow();
  const current = useCurrentSet();
  const { sideways } = useDrillLayout('FieldView');
  const absence = useAbsenceText();
  const [sheetOpen, setSheetOpen] = useState(false);
  const { field, following, toggleFollowing } = useWholeField(
    current,
    performer => {
      pick?.(performer);
      setSheetOpen(true);
    },
  );
  const { song, songIndex, page } = current;

  return (
    <>
      <DrillScreen
        name="FieldView"
        title={song.surface.type === 'indoor' ? 'Floor' : 'Field'}
        subtitle={song.title}
        fieldActions={{
          controls: field.controls,
          follow: page ? toggleFollowing : undefined,
        }}
      >
        <DrillBody
          name="FieldView"
          lead={
            page ? (
              sideways && (
                <LiveCoordinate song={song} performer={page.performer} />
              )
            ) : (
              <Notice tone="warning" glyph="link" text={absence} />
            )
          }
          stage={
            <FieldStage
              {...field}
              tools={
                page && (
                  <FieldTool
                    face="Follow"
                    label="Follow me"
                    glyph="follow"
                    on={following}
                    onPress={toggleFollowing}
                  />
                )
              }
            />
          }
          details={<Timeline songIndex={songIndex} />}
        />
      </DrillScreen>
      {sheetOpen && page && (
        <PerformerSheet
          song={song}
          page={page}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
