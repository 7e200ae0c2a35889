import { Component, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ScrollScreen } from '@/components/ui/screen';
import type { ErrorReporter } from '@/services/error-reporter';

interface ErrorBoundaryProps {
  errorReporter: ErrorReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.errorReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollScreen>
        <EmptyState
          icon="warning"
          title="Something went wrong"
          message="Morrow could not show this screen. Your list and your progress are safe."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </ScrollScreen>
    );
  }
}
