import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ClientContext } from './network/client';
import { Routes } from './routes/Routes';
import { StartupGate } from './routes/StartupGate';
import { type Services, ServicesContext } from './shared/services/services';

export const App = ({ services }: { services: Services }) => (
  <ServicesContext value={services}>
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={services.device.windowMetrics}>
        <StatusBar barStyle="light-content" />
        <StartupGate>
          {client => (
            <ClientContext value={client}>
              <Provider store={client.store}>
                <QueryClientProvider client={client.queryClient}>
                  <ErrorBoundary>
                    <Routes />
                  </ErrorBoundary>
                </QueryClientProvider>
              </Provider>
            </ClientContext>
          )}
        </StartupGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </ServicesContext>
);
