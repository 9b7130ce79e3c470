import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { ToastRoot } from '@/components/ui/toast';
import { DataProvider } from '@/context/data-provider';
import { KeyboardRoot } from '@/lib/keyboard';
import { insecureAddress } from '@/lib/secure-context';
import { AppNavigator } from '@/navigation/app-navigator';
import { InsecureScreen } from '@/screens/entry/insecure-screen';

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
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
    </GestureHandlerRootView>
  );
}
