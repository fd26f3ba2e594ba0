import { NavigationContext } from '@react-navigation/native';
import { Component, useContext, type ReactElement, type ReactNode } from 'react';
import { reportCrash } from '../services/crashReports';
import { EmptyState } from './EmptyState';
import { PillButton } from './PillButton';

/** Shows a way back in place of a screen that throws. It works inside or outside the navigator. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <WayBack onRetry={() => this.setState({ crashed: false })} />;
  }
}

function WayBack({ onRetry }: { onRetry: () => void }): ReactElement {
  const navigation = useContext(NavigationContext);
  return (
    <EmptyState
      icon="emoticon-confused-outline"
      message="This screen ran into a problem. Your saved work is safe."
    >
      <PillButton label="Try again" tone="black" onPress={onRetry} />
      {navigation?.canGoBack() && (
        <PillButton label="Go back" tone="outline" onPress={() => navigation.goBack()} />
      )}
    </EmptyState>
  );
}
