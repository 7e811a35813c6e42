import { Component, type ReactNode } from 'react';

import FailureScreen from './FailureScreen';

interface Props {
  /** Must remount the boundary. */
  onRetry(): void;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export default class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is still on this phone."
        onRetry={this.props.onRetry}
      />
    );
  }
}
