import { View } from 'react-native';

import { corner } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';

const useStyles = makeStyles(colors => ({
  track: {
    height: 6,
    borderRadius: corner.round,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  done: { height: '100%', backgroundColor: colors.accent },
}));

export function ProgressBar({
  label,
  share,
}: {
  label: string;
  share: number;
}) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}
