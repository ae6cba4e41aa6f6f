import { Component } from 'react';

/** Calls `onError(error)` when a child throws while rendering, and shows `Fallback` instead. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
