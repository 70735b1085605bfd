import { Switch } from 'react-native';

import { useColors } from '@/theme/useColors';

import { MenuRow } from './Menu';

type Props = {
  title: string;
  detail?: string;
  on: boolean;
  onChange: (on: boolean) => void;
};

export function SwitchRow({ title, detail, on, onChange }: Props) {
  const colors = useColors();
  return (
    <MenuRow
      title={title}
      detail={detail}
      trailing={
        <Switch
          aria-label={title}
          value={on}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.controlOutline }}
        />
      }
    />
  );
}
