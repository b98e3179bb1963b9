import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { TroubleScreen } from './TroubleScreen';

export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <TroubleScreen
        title="Something went wrong"
        message="Your visits and unsent messages are safe."
      >
        <Button
          title="Start again"
          onPress={() => this.setState({ hasFailed: false })}
        />
      </TroubleScreen>
    );
  }
}
