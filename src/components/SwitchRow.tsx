import { View } from 'react-native';

import { corner } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';

import { MenuRow } from './Menu';

type Props = {
  title: string;
  detail?: string;
  on: boolean;
  onChange: (on: boolean) => void;
};

const useStyles = makeStyles(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: corner.round,
    backgroundColor: colors.controlOutline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: {
    width: 24,
    height: 24,
    borderRadius: corner.round,
    backgroundColor: colors.ground,
  },
}));

/** The whole row is the switch, so that it can be hit with a glove on. */
export function SwitchRow({ title, detail, on, onChange }: Props) {
  const styles = useStyles();
  return (
    <MenuRow
      title={title}
      detail={detail}
      on={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, on && styles.on]}>
          <View style={styles.knob} />
        </View>
      }
    />
  );
}
