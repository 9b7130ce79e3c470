import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { useLatestToast } from '@/components/ui/toast';
import { ToastHost } from '@/components/ui/toast-host';
import { DataProvider } from '@/context/data-provider';
import { GestureRoot } from '@/lib/gesture-root';
import { KeyboardRoot } from '@/lib/keyboard';
import { insecureAddress } from '@/lib/secure-context';
import { AppNavigator } from '@/navigation/app-navigator';
import { InsecureScreen } from '@/screens/entry/insecure-screen';

/** A toast follows the change that it tells of, and its library is not run before the first. */
function Toasts(): ReactElement | null {
  const toast = useDeferredValue(useLatestToast());
  return toast && <ToastHost toast={toast} />;
}

export function App(): ReactElement {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <KeyboardRoot>
          <StatusBar style="light" />
          <ErrorBoundary>
            {insecureAddress ? (
              <InsecureScreen address={insecureAddress} />
            ) : (
              <DataProvider>
                <AppNavigator />
                <Toasts />
              </DataProvider>
            )}
          </ErrorBoundary>
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
