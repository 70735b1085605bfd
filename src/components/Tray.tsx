import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTrayTurn } from '@/hooks/useTrayTurn';
import { corner, size, space } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';

import { RoundButton } from './ActionButton';
import { Row, Stack } from './Stack';
import { Text, TextScale } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** False when the children scroll by themselves. The tray is then as tall as it can be. */
  scrolls?: boolean;
  children: ReactNode;
};

const useStyles = makeStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  tray: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.readingWidth,
    alignSelf: 'center',
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  tall: { flexGrow: 1 },
  head: { padding: space.lg, paddingBottom: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
}));

/** A sheet that comes up from the bottom. It is open while it is rendered, once no other is. */
export function Tray({
  title,
  subtitle,
  onClose,
  scrolls = true,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTurn = useTrayTurn();
  if (!hasTurn) {
    return null;
  }
  const clearance = {
    marginTop: insets.top + space.xl,
    paddingBottom: insets.bottom,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.tray, !scrolls && styles.tall, clearance]}>
          <TextScale value={1}>
            <Row style={styles.head}>
              <Stack gap="none" fill>
                <Text
                  kind="heading"
                  role="heading"
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.3}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text kind="small" tone="muted">
                    {subtitle}
                  </Text>
                ) : null}
              </Stack>
              <RoundButton label="Close" glyph="close" onPress={onClose} />
            </Row>
            {scrolls ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                tabIndex={0}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </TextScale>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
