import { Component, type ComponentType, type ReactNode } from 'react';

export interface FallbackProps {
  error: unknown;
  retry: () => void;
}

interface Props {
  Fallback?: ComponentType<FallbackProps>;
  children: ReactNode;
}

/** Keeps one part's error from blanking the app. The error is shown and goes nowhere else. */
export class ErrorBoundary extends Component<Props, { failed: boolean; error?: unknown }> {
  override state: { failed: boolean; error?: unknown } = { failed: false };

  static getDerivedStateFromError(error: unknown) {
    return { failed: true, error };
  }

  override render() {
    const { Fallback, children } = this.props;
    if (!this.state.failed) return children;
    return (
      Fallback && (
        <Fallback error={this.state.error} retry={() => this.setState({ failed: false })} />
      )
    );
  }
}
