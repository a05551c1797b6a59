import { getLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogBackground } from '@/components/ui/DialogBackground';
import { paperTheme } from '@/constants/theme';
import type { AppEnvironment } from '@/hooks/app/appContext';
import { AppContext } from '@/hooks/app/appContext';
import { openStores } from '@/storage/stores';
import type { Services } from '@/types/services';
import { getRegionUnitSystem } from '@/utils/units/region';

import { AppStack } from './AppStack';
import { CrashScreen } from './CrashScreen';

/** Returns the root component, running on the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
  const [locale] = getLocales();
  const environment: AppEnvironment = {
    ...services,
    ...openStores(services.storage, getRegionUnitSystem(locale)),
    locale: locale.languageTag,
  };

  return function App(): ReactNode {
    return (
      <AppContext value={environment}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="light" />
              {/* Outside PaperProvider, whose portal host renders the dialogs and menus. */}
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <PaperProvider theme={paperTheme}>
                  <DialogBackground>
                    <AppStack />
                  </DialogBackground>
                </PaperProvider>
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppContext>
    );
  };
}
