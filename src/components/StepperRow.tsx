import { clamp } from '@core/drill/geometry';

import { RoundButton } from './ActionButton';
import { MenuRow } from './Menu';
import { Row } from './Stack';

type Props = {
  title: string;
  value: number;
  shown: string;
  step: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
};

export function StepperRow({
  title,
  value,
  shown,
  step,
  range,
  onChange,
}: Props) {
  const nudge = (by: number) => () =>
    onChange(clamp(value + by, range.min, range.max));
  const name = title.toLowerCase();
  return (
    <MenuRow
      title={title}
      detail={shown}
      trailing={
        <Row>
          <RoundButton
            label={`Decrease ${name}`}
            glyph="minus"
            look="soft"
            disabled={value <= range.min}
            onPress={nudge(-step)}
          />
          <RoundButton
            label={`Increase ${name}`}
            glyph="add"
            look="soft"
            disabled={value >= range.max}
            onPress={nudge(step)}
          />
        </Row>
      }
    />
  );
}
