import type { ReactNode } from 'react';
import { Platform, StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/common/CrashGuard';
import { TouchWatcher } from './src/components/common/TapShield';
import { Toasts } from './src/components/common/Toasts';
import { AppStack } from './src/navigations/AppStack';
import type { PlatformServices } from './src/platform';
import { LaunchGate } from './src/screens/Launch/LaunchGate';
import { PaletteContext, PALETTES } from './src/theme';

interface Props {
  platform: PlatformServices;
  /** Mounted beside the screens once the library is open. */
  children?: ReactNode;
}

export function App({ platform, children }: Props) {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteContext value={isDark ? PALETTES.dark : PALETTES.light}>
          {/* On iOS each screen's view controller owns the bar. */}
          {Platform.OS === 'android' && (
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          )}
          <CrashGuard>
            <LaunchGate platform={platform}>
              <TouchWatcher>
                <AppStack />
              </TouchWatcher>
              <Toasts />
              {children}
            </LaunchGate>
          </CrashGuard>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
