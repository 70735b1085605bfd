import { memo, type Ref } from 'react';

import { CoordinatePanel } from '@/components/drill/CoordinatePanel';
import { DrillBody } from '@/components/drill/DrillLayout';
import { FieldStage, type FieldControls } from '@/components/drill/FieldStage';
import { MoveFacts } from '@/components/drill/MoveFacts';
import { NoPerformer } from '@/components/drill/ShowNotices';
import { Text } from '@/components/Text';
import { usePageField } from '@/hooks/usePageField';
import type { CurrentSet } from '@/hooks/usePlayback';
import { useSettings } from '@/hooks/useSettings';
import { changeText } from '@core/drill/pageWords';

import { CountCallout } from './CountCallout';
import { PageFootnotes } from './PageFootnotes';
import { PageSwipe } from './PageSwipe';

type Props = {
  at: CurrentSet;
  sentence: string;
  controls: Ref<FieldControls>;
  turn: (step: 1 | -1) => void;
};

export const BookPage = memo(({ at, sentence, controls, turn }: Props) => {
  const { page } = at;
  const { surface } = at.song;
  const { wording } = useSettings().preferences;
  const field = usePageField(at, 'book');
  if (!page) {
    return (
      <DrillBody
        name="DrillBook"
        lead={null}
        stage={<NoPerformer />}
        details={null}
      />
    );
  }
  return (
    <DrillBody
      name="DrillBook"
      subject={at}
      lead={
        <PageSwipe onTurn={turn}>
          <CoordinatePanel
            surface={surface}
            spot={page.move.dot}
            spoken={sentence}
          >
            {page.change && (
              <Text kind="smallStrong" tone="warning">
                {changeText(surface, page, wording)}
              </Text>
            )}
          </CoordinatePanel>
        </PageSwipe>
      }
      stage={
        <FieldStage {...field} controls={controls} onFlick={turn}>
          <CountCallout
            surface={surface}
            move={page.move}
            count={field.scene.count}
          />
        </FieldStage>
      }
      details={
        <PageSwipe onTurn={turn}>
          {page.move.counts > 0 && <MoveFacts move={page.move} />}
          <PageFootnotes surface={surface} page={page} />
        </PageSwipe>
      }
    />
  );
});
