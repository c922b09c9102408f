import { Component, type ReactNode } from 'react';
import { t } from '../../i18n';
import { captureError } from '../services/services';
import { Button } from './Button';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    captureError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <StateMessage
          icon="alert-circle-outline"
          iconColor="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button
            label={t('common.crash.action')}
            onPress={() => this.setState({ hasError: false })}
          />
        </StateMessage>
      </Screen>
    );
  }
}
