import { ThemeProvider } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import {
  ConfirmProvider,
  CrashGuard,
  EmptyState,
  Page,
  Toasts,
} from './src/components';
import { DeviceContext, type Device } from './src/device';
import {
  MemberCache,
  PrivacyPolicyContext,
  useAppliedPreferences,
  VendorsContext,
  type Vendors,
} from './src/hooks';
import { useWords } from './src/i18n';
import { RootNavigator } from './src/navigation';
import { createStore } from './src/redux';

interface AppProps {
  device: Device;
  vendors: Vendors;
  privacyPolicyUrl?: string;
}

function Themed({ device, children }: { device: Device; children: ReactNode }) {
  const theme = useAppliedPreferences();
  useEffect(() => {
    device.hideSplash();
  }, [device]);
  return (
    <ThemeProvider value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <CrashGuard onCrash={device.reportCrash}>
        <ConfirmProvider>{children}</ConfirmProvider>
      </CrashGuard>
      <Toasts />
    </ThemeProvider>
  );
}

function Shell({ device, children }: { device: Device; children: ReactNode }) {
  const [{ store, persistor }] = useState(createStore);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <Themed device={device}>{children}</Themed>
              </PersistGate>
            </Provider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The entry starts Firebase first, and hands in the device and the vendors' adapters. */
export function App({ device, vendors, privacyPolicyUrl }: AppProps) {
  return (
    <Shell device={device}>
      <VendorsContext value={vendors}>
        <PrivacyPolicyContext value={privacyPolicyUrl}>
          <MemberCache>
            <RootNavigator />
          </MemberCache>
        </PrivacyPolicyContext>
      </VendorsContext>
    </Shell>
  );
}

/** What a build shows when it was made without its settings. */
export function UnconfiguredApp({
  device,
  missing,
}: {
  device: Device;
  missing: string[];
}) {
  const { t } = useWords();
  return (
    <Shell device={device}>
      <Page centered>
        <EmptyState
          icon="triangle-alert"
          title={t('setup.title')}
          hint={t('setup.missing', { settings: missing.join(', ') })}
        />
      </Page>
    </Shell>
  );
}
