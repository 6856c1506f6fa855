import { Component, Suspense, type ReactNode } from 'react';

interface DeferredProps {
  children: ReactNode;
  onFailure(): void;
}

/** Holds a part that loads on first use. If it fails, the player above it keeps playing. */
export default class Deferred extends Component<
  DeferredProps,
  { failed: boolean }
> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidCatch(): void {
    this.props.onFailure();
  }

  render(): ReactNode {
    return this.state.failed ? null : (
      <Suspense>{this.props.children}</Suspense>
    );
  }
}
