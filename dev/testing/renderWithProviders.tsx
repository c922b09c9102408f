import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import '../../src/i18n';
import { queryClient } from '../../src/shared/api/client';

afterEach(() => queryClient.clear());

/** Renders one component, or a navigator of a few screens, inside the app's providers. */
export function renderWithProviders(element: ReactElement): void {
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>{element}</NavigationContainer>
    </QueryClientProvider>,
  );
}
