import { CoordinatePanel } from '@/components/drill/CoordinatePanel';
import { DrillScreen } from '@/components/drill/DrillScreen';
import { FieldStage } from '@/components/drill/FieldStage';
import { MoveFacts } from '@/components/drill/MoveFacts';
import { NoPerformer } from '@/components/drill/ShowNotices';
import { Text } from '@/components/Text';
import { useDrillBook } from '@/hooks/useDrillBook';

import { CountCallout } from './CountCallout';
import { PageFootnotes } from './PageFootnotes';
import { PageSwipe } from './PageSwipe';

export function DrillBookScreen() {
  const { title, subtitle, surface, page, sentence, change, field, turn } =
    useDrillBook();
  return (
    <DrillScreen
      name="DrillBook"
      title={title}
      subtitle={subtitle}
      fieldActions={field}
      lead={
        page && (
          <PageSwipe onTurn={turn}>
            <CoordinatePanel
              surface={surface}
              spot={page.move.dot}
              spoken={sentence}
            >
              {change ? (
                <Text kind="smallStrong" tone="warning">
                  {change}
                </Text>
              ) : null}
            </CoordinatePanel>
          </PageSwipe>
        )
      }
      stage={
        page ? (
          <FieldStage {...field} onFlick={turn}>
            <CountCallout
              surface={surface}
              move={page.move}
              count={field.scene.count}
            />
          </FieldStage>
        ) : (
          <NoPerformer />
        )
      }
      details={
        page && (
          <PageSwipe onTurn={turn}>
            {page.move.counts > 0 && <MoveFacts move={page.move} />}
            <PageFootnotes surface={surface} page={page} />
          </PageSwipe>
        )
      }
    />
  );
}
