import { Component, type PropsWithChildren } from 'react';

/**
 * Rethrows what fails to draw outside the router's own boundary, so that it passes the global error handler. Left to
 * React Native it would become a native crash directly, and be reported with its message.
 */
export class CrashRelay extends Component<PropsWithChildren> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch(error: unknown) {
    setTimeout(() => {
      throw error;
    });
  }

  override render() {
    return this.state.failed ? null : this.props.children;
  }
}
