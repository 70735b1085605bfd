import { useRef } from 'react';

import { DrillScreen } from '@/components/drill/DrillScreen';
import type { FieldControls } from '@/components/drill/FieldStage';
import { useDrillBook } from '@/hooks/useDrillBook';

import { Leaf } from './Leaf';

export function DrillBookScreen() {
  const { title, subtitle, leaves, openSlot, turn } = useDrillBook();
  const controls = useRef<FieldControls>(null);
  return (
    <DrillScreen
      name="DrillBook"
      title={title}
      subtitle={subtitle}
      fieldActions={{ controls }}
    >
      {leaves.map(({ slot, place }) => (
        <Leaf
          key={slot}
          place={place}
          open={slot === openSlot}
          controls={controls}
          turn={turn}
        />
      ))}
    </DrillScreen>
  );
}
