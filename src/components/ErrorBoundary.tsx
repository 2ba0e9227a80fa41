import {Component, type PropsWithChildren, type ReactNode} from 'react';

export interface FallbackProps {
  /** Mounts the children afresh. */
  onRetry(): void;
  hasRetried: boolean;
}

interface ErrorBoundaryProps {
  renderFallback?(props: FallbackProps): ReactNode;
  onError?(): void;
}

/** Replaces its children if one throws while rendering. React logs the error. */
export class ErrorBoundary extends Component<
  PropsWithChildren<ErrorBoundaryProps>
> {
  state = {hasError: false, hasRetried: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(): void {
    this.props.onError?.();
  }

  render(): ReactNode {
    const {hasError, hasRetried} = this.state;
    const onRetry = () => this.setState({hasError: false, hasRetried: true});
    return hasError
      ? this.props.renderFallback?.({onRetry, hasRetried})
      : this.props.children;
  }
}
