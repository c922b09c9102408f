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
import type { Services } from './shared/services/services';

export function App({ services }: { services: Services }): ReactElement {
  const [isRuntimeStarted, setIsRuntimeStarted] = useState(false);

  useEffect(() => {
    void startRuntime(services).then(() => setIsRuntimeStarted(true));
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
