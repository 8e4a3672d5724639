import { Component } from 'react';
import type { ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface CrashState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Everything you saved is still on this phone, and a form you were filling in has kept its draft."
        action={{ label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
