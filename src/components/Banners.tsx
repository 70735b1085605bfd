import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, textStyles } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';

const useStyles = makeStyles(colors => ({
  banner: { backgroundColor: colors.ink, borderRadius: corner.md },
  text: { ...textStyles.strong, color: colors.ground },
}));

/** Where `showBanner` appears. */
export function Banners() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <FlashMessage
      position="top"
      floating
      statusBarHeight={top}
      style={styles.banner}
      titleStyle={styles.text}
    />
  );
}
