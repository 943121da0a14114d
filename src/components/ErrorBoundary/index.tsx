import { Component, type ReactNode } from 'react';

import { FailureScreen } from '@/components/FailureScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Nestkeep hit a snag. Everything you saved is still on your phone."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
