import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ClockProvider } from '@/hooks/useClock';
import { ServicesContext } from '@/hooks/useServices';
import { SettingsProvider } from '@/hooks/useSettings';
import { ToastProvider } from '@/hooks/useToast';
import type { Services } from '@/lib/services';
import { RootNavigator } from '@/navigation/RootNavigator';
import { StartupFailureScreen } from '@/startup/StartupFailureScreen';
import { useStartup } from '@/startup/useStartup';
import { useGetSettingsQuery } from '@/store/settings';

function Household() {
  const { data: settings } = useGetSettingsQuery();
  if (!settings) return null;
  return (
    <SettingsProvider settings={settings}>
      <ClockProvider>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ClockProvider>
    </SettingsProvider>
  );
}

function Startup() {
  const { state, retry } = useStartup();
  if (state.status === 'starting') return null;
  if (state.status === 'failed')
    return <StartupFailureScreen error={state.error} onRetry={retry} />;
  return (
    <StoreProvider store={state.store}>
      <ErrorBoundary>
        <Household />
      </ErrorBoundary>
    </StoreProvider>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="auto" />
            <Startup />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
