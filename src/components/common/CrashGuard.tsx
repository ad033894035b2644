import { Component, type ReactNode } from 'react';
import { messageOf } from '../../rules/faults';
import { Button } from '../ui/Button';
import { BlankArea } from './Blank';
import { Screen } from './Screen';

interface Props {
  /** The way out of a screen that has no tab bar under it. */
  onLeave?(): void;
  children: ReactNode;
}

/** Keeps a fault in one screen from taking the others with it. */
export class CrashGuard extends Component<Props, { fault: string | null }> {
  state = { fault: null };

  static getDerivedStateFromError(error: unknown) {
    return { fault: messageOf(error) };
  }

  render() {
    const { children, onLeave } = this.props;
    return this.state.fault === null ? (
      children
    ) : (
      <Screen>
        <BlankArea
          icon="warning-outline"
          title="Something went wrong"
          message={`Your library is safe. ${this.state.fault}`}
        >
          {onLeave && <Button label="Go back" onPress={onLeave} />}
          <Button
            label="Try again"
            kind="accent"
            onPress={() => this.setState({ fault: null })}
          />
        </BlankArea>
      </Screen>
    );
  }
}
