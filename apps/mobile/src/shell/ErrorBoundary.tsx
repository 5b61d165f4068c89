import { Component, type ReactNode } from 'react';

import { TroubleScreen } from '../screens/TroubleScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    const recover = () => this.setState({ crashed: false });
    return <TroubleScreen title="Something went wrong" onRetry={recover} />;
  }
}
