import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './navigation/RootNavigator';
import { startRuntime } from './runtime';
import { queryClient } from './shared/api/client';
import { ErrorBoundary } from './shared/components/ErrorBoundary';
import { ToastHost } from './shared/components/ToastHost';
import { colors } from './shared/constants/theme';
import { captureError, type Services } from './shared/services/services';
import { emitLaunchUrl } from './shared/utils/incomingUrls';

export function App({ services }: { services: Services }): ReactElement {
  const [isRuntimeStarted, setIsRuntimeStarted] = useState(false);

  useEffect(() => {
    startRuntime(services)
      .then(() => setIsRuntimeStarted(true))
      .then(emitLaunchUrl)
      .catch(captureError);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary>{isRuntimeStarted && <RootNavigator />}</ErrorBoundary>
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
