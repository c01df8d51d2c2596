import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PreferencesProvider } from './src/components/PreferencesProvider';
import { AdaptersContext } from './src/hooks/useAdapters';
import { useRuntime } from './src/hooks/useRuntime';
import { getDeviceLanguage } from './src/i18n/languages';
import type { DeviceAdapters } from './src/infrastructure/device/DeviceAdapters';
import { FailureScreen } from './src/pages/failure/FailureScreen';
import { RunningApp } from './src/routes/RunningApp';

// The splash screen stays until the first screen can render in the user's theme and language.
void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: DeviceAdapters }): ReactNode {
  const [state, retryStart] = useRuntime(adapters);

  useEffect(() => {
    if (state.status !== 'starting') {
      SplashScreen.hide();
    }
  }, [state.status]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            {state.status === 'running' && (
              <Provider store={state.runtime.store}>
                <RunningApp />
              </Provider>
            )}
            {state.status === 'failed' && (
              <PreferencesProvider
                language={getDeviceLanguage(adapters.localeProvider.getDeviceLocale())}
                appearance="system"
              >
                <FailureScreen error={state.error} onRetry={retryStart} />
              </PreferencesProvider>
            )}
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
