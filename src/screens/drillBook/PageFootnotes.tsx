import { memo } from 'react';

import { Panel } from '@/components/Panel';
import { Text } from '@/components/Text';
import { useSettings } from '@/hooks/useSettings';
import type { ColorRole } from '@/theme/theme';
import { unbroken } from '@/utils/unbroken';
import type { Page } from '@core/drill/page';
import { spotText } from '@core/drill/pageWords';
import { moveSummary, whenText } from '@core/drill/phrases';
import type { Surface } from '@core/drill/surface';

const Footnote = ({
  lead,
  tone,
  children,
}: {
  lead: string;
  tone: ColorRole;
  children: string;
}) => (
  <Text kind="small" numberOfLines={8}>
    <Text kind="smallStrong" tone={tone}>
      {lead}
    </Text>
    {` · ${unbroken(children)}`}
  </Text>
);

/** The designer's note, the midway, and a line on the next move. */
export const PageFootnotes = memo(
  ({
    surface,
    page: { set, move, next },
  }: {
    surface: Surface;
    page: Page;
  }) => {
    const { wording } = useSettings().preferences;
    const { midway, marchingMidway } = move;
    return (
      <Panel>
        {set.productionNotes.length > 0 && (
          <Footnote lead="Note" tone="ink">
            {set.productionNotes.join(' · ').replace(/\s*\n\s*/g, ' · ')}
          </Footnote>
        )}
        {midway && (
          <Footnote lead={`◇ Midway, ${whenText(midway.count)}`} tone="accent">
            {spotText(surface, midway, wording)}
          </Footnote>
        )}
        {marchingMidway && (
          <Footnote
            lead={`Half of the marching, ${whenText(marchingMidway.count)}`}
            tone="accent"
          >
            {spotText(surface, marchingMidway, wording)}
          </Footnote>
        )}
        <Footnote
          lead={next ? `Next, set ${next.set.number}` : 'Next'}
          tone="next"
        >
          {next ? moveSummary(next.move) : 'the song ends here'}
        </Footnote>
      </Panel>
    );
  },
);
