import {Component} from 'react';

/**
 * Shows `renderFallback(retry)` in place of children that threw while rendering.
 * React reports the error itself. `retry` mounts the children again.
 */
export class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    const {renderFallback, children} = this.props;
    return this.state.hasFailed
      ? renderFallback(() => this.setState({hasFailed: false}))
      : children;
  }
}
