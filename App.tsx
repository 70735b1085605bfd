import { useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Banners } from '@/components/Banners';
import { CrashScreen } from '@/components/CrashScreen';
import { AppNavigator } from '@/navigation/AppNavigator';
import { createAccount } from '@/services/account';
import type { Device } from '@/services/device/device';
import { AppContext } from '@/store/AppContext';
import { colorsByScheme } from '@/theme/theme';
import { SchemeContext } from '@/theme/useColors';

type Props = { device: Device; apiUrl: string };

const styles = StyleSheet.create({ app: { flex: 1 } });

export default function App({ device, apiUrl }: Props) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const app = useMemo(
    () => ({
      device,
      account: createAccount(device, device.records, { apiUrl }),
    }),
    [device, apiUrl],
  );
  useEffect(() => void app.account.start(), [app]);

  return (
    <GestureHandlerRootView
      style={[styles.app, { backgroundColor: colorsByScheme[scheme].ground }]}
    >
      <SafeAreaProvider>
        <SchemeContext value={scheme}>
          <StatusBar
            barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
          />
          <AppContext value={app}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AppNavigator />
            </ErrorBoundary>
          </AppContext>
          <Banners />
          <device.music.Output />
        </SchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
