import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { ToastRoot } from '@/components/ui/toast';
import { DataProvider } from '@/context/data-provider';
import { GestureRoot } from '@/lib/gesture-root';
import { KeyboardRoot } from '@/lib/keyboard';
import { insecureAddress } from '@/lib/secure-context';
import { AppNavigator } from '@/navigation/app-navigator';
import { InsecureScreen } from '@/screens/entry/insecure-screen';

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
                <ToastRoot>
                  <AppNavigator />
                </ToastRoot>
              </DataProvider>
            )}
          </ErrorBoundary>
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
