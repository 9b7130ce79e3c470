import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/services/errors';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorBoundaryProps {
  /** Adds a way out of a screen that keeps failing. */
  onLeave?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failure: string | null }> {
  override state = { failure: null };

  static getDerivedStateFromError(error: unknown): { failure: string } {
    return { failure: messageOf(error) };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    const { onLeave, children } = this.props;
    if (failure === null) return children;
    return (
      <View role="alert" className="flex-1 items-center justify-center bg-page">
        <EmptyState
          icon="alert-circle-outline"
          tone="bad"
          message="This screen could not be shown"
          hint={failure}
          action={{ label: 'Try again', onPress: () => this.setState({ failure: null }) }}
        />
        {onLeave && <Button compact variant="quiet" label="Go back" onPress={onLeave} />}
      </View>
    );
  }
}
