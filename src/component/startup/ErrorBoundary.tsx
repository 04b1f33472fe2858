import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useLocalizer } from '../common/useLocalizer';
import { FailureScreen } from './FailureScreen';

type State = { error: Error | null };

/** Replaces a crashed screen with a way back to the list. The store, and so every edit, survives. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    return error ? (
      <RecoveryScreen error={error} onRecover={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({ error, onRecover }: { error: Error; onRecover(): void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <FailureScreen
      icon={TriangleAlert}
      title={t('startup.unexpectedError.title')}
      message={t('startup.unexpectedError.message')}
      detail={String(error)}
      actionLabel={t('startup.unexpectedError.action')}
      onAction={onRecover}
    />
  );
}
