import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { size, space } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';

import { RoundButton } from './ActionButton';
import { Row, Stack } from './Stack';
import { Text, TextScale } from './Text';

export const useShellStyles = makeStyles(colors => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.readingWidth,
    alignSelf: 'center',
  },
  head: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  content: {
    flexGrow: 1,
    gap: space.xl,
    padding: space.lg,
    paddingTop: space.sm,
  },
  /** For the content of a screen that is one long list. */
  list: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: space.sm },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));

export type TitleBarProps = {
  title: string;
  subtitle?: string;
  /** For the screens that the app opens on, which have nowhere to go back to. */
  root?: boolean;
  /** Takes the place of going back. */
  onBack?: () => void;
  actions?: ReactNode;
};

const BackButton = memo(({ onBack }: Pick<TitleBarProps, 'onBack'>) => {
  const navigation = useNavigation();
  return (
    <RoundButton
      label="Back"
      glyph="back"
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
});

export function TitleBar({
  title,
  subtitle,
  root,
  onBack,
  actions,
}: TitleBarProps) {
  return (
    <TextScale value={1}>
      <Row>
        {!root && <BackButton onBack={onBack} />}
        <Stack gap="none" fill>
          <Text
            kind={root ? 'title' : 'heading'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              kind="small"
              tone="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actions}
      </Row>
    </TextScale>
  );
}

type Props = TitleBarProps & {
  children: ReactNode;
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the children scroll by themselves. */
  scrolls?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
};

/** Every screen but those with a field: safe areas, a title, and content that scrolls clear of the keyboard. */
export function ScreenShell({
  children,
  pinned,
  footer,
  scrolls = true,
  refreshControl,
  ...titleBar
}: Props) {
  const styles = useShellStyles();
  return (
    <SafeAreaView style={styles.ground}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <Stack style={styles.head}>
          <TitleBar {...titleBar} />
          {pinned}
        </Stack>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={refreshControl}
            tabIndex={0}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.foot}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
