import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, size, space, textStyles } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';

const useStyles = makeStyles(colors => ({
  banner: {
    marginHorizontal: space.lg,
    backgroundColor: colors.ink,
    borderRadius: corner.md,
  },
  text: { ...textStyles.strong, color: colors.ground },
}));

/** Where `showBanner` appears: under the title bar, so that Back stays in reach. */
export function Banners() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <FlashMessage
      position={{ top: top + size.control + space.md, left: 0, right: 0 }}
      statusBarHeight={0}
      style={styles.banner}
      titleStyle={styles.text}
    />
  );
}
