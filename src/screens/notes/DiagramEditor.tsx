import { useState } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import { ScreenShell } from '@/components/ScreenShell';
import { Row, Stack } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { corner, PEN_COLORS, size, space } from '@/theme/theme';
import { makeStyles, useColors } from '@/theme/useColors';
import { LIMITS } from '@core/contract/limits';
import type { Stroke } from '@core/contract/notes';

import { Diagram } from './Diagram';
import { DrawingPad } from './DrawingPad';

const WIDTHS = [
  { name: 'Thin', width: 2 },
  { name: 'Medium', width: 4 },
  { name: 'Thick', width: 9 },
];

const useStyles = makeStyles(colors => ({
  stage: { paddingHorizontal: space.lg },
  pens: { justifyContent: 'center' },
  pen: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderColor: colors.ink,
  },
  chosen: { borderWidth: 2 },
  nib: { borderRadius: corner.round },
}));

type PenProps = {
  name: string;
  color: string;
  nibDp: number;
  chosen: boolean;
  onPress: () => void;
};

function Pen({ name, color, nibDp, chosen, onPress }: PenProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={name}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.pen, chosen && styles.chosen]}
    >
      <View
        style={[
          styles.nib,
          { width: nibDp, height: nibDp, backgroundColor: color },
        ]}
      />
    </Tappable>
  );
}

type Props = {
  strokes: Stroke[];
  onChange: (change: (strokes: Stroke[]) => Stroke[]) => void;
  onDone: () => void;
};

export function DiagramEditor({ strokes, onChange, onDone }: Props) {
  const styles = useStyles();
  const { ink } = useColors();
  const [opening] = useState(strokes);
  const [pen, setPen] = useState({
    color: PEN_COLORS[0].color,
    width: WIDTHS[1].width,
  });
  const add = (stroke: Stroke) =>
    onChange(drawn => [...drawn, stroke].slice(0, LIMITS.strokesPerDiagram));

  return (
    <ScreenShell
      title="Diagram"
      onBack={onDone}
      scrolls={false}
      pinned={
        strokes.length >= LIMITS.strokesPerDiagram && (
          <Notice
            tone="warning"
            text="This diagram is full. Undo a stroke to draw another."
          />
        )
      }
      actions={
        <>
          <RoundButton
            label="Undo"
            glyph="undo"
            disabled={strokes.length === 0}
            onPress={() => onChange(drawn => drawn.slice(0, -1))}
          />
          <RoundButton
            label="Done"
            glyph="check"
            look="main"
            onPress={onDone}
          />
        </>
      }
      footer={
        <Row wrap gap="none" style={styles.pens}>
          <Row gap="none">
            {PEN_COLORS.map(({ name, color }) => (
              <Pen
                key={name}
                name={name}
                color={color}
                nibDp={30}
                chosen={pen.color === color}
                onPress={() => setPen({ ...pen, color })}
              />
            ))}
          </Row>
          <Row gap="none">
            {WIDTHS.map(({ name, width }) => (
              <Pen
                key={name}
                name={name}
                color={ink}
                nibDp={width * 2 + 2}
                chosen={pen.width === width}
                onPress={() => setPen({ ...pen, width })}
              />
            ))}
          </Row>
        </Row>
      }
    >
      <Stack fill style={styles.stage}>
        <Diagram
          strokes={strokes}
          framed={opening}
          renderPad={lens => (
            <DrawingPad lens={lens} pen={pen} onStroke={add} />
          )}
        />
      </Stack>
    </ScreenShell>
  );
}
