import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Services } from './api/services';
import { createStore } from './api/store/createStore';
import { ToastProvider } from './component/common/Toast';
import { LocalizerProvider } from './component/common/useLocalizer';
import { ServicesContext } from './component/common/useServices';
import { ErrorBoundary } from './component/startup/ErrorBoundary';
import { Startup } from './component/startup/Startup';
import { ThemeProvider } from './component/theme';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <LocalizerProvider>
                <ThemeProvider>
                  <ToastProvider>
                    <Startup>
                      <ErrorBoundary>
                        <RootNavigator />
                      </ErrorBoundary>
                    </Startup>
                  </ToastProvider>
                </ThemeProvider>
              </LocalizerProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
