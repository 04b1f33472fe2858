import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Database from 'lucide-react-native/icons/database';
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { DatabaseLockedError, NewerDatabaseError } from '../../api/storage/errors';
import { loadLibrary } from '../../api/store/library';
import { loadSettings } from '../../api/store/settings';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';
import { useTheme } from '../theme';
import { FailureScreen } from './FailureScreen';
import { Splash } from './Splash';
import { useAppLifecycle } from './useAppLifecycle';

const FAILURE_ICONS = { locked: AppWindow, newerDatabase: CircleArrowUp, openFailed: Database };

type Failure = keyof typeof FAILURE_ICONS;

function getFailure(error: unknown): Failure {
  if (error instanceof DatabaseLockedError) {
    return 'locked';
  }
  return error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailed';
}

/** Renders its children once the settings and the first walls are loaded. */
export function Startup({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const { isDark } = useTheme();
  const [status, setStatus] = useState<'loading' | 'ready' | { error: unknown }>('loading');
  useAppLifecycle();

  const loadApp = useCallback(async () => {
    setStatus('loading');
    try {
      await Promise.all([dispatch(loadSettings()), dispatch(loadLibrary())]);
      setStatus('ready');
    } catch (error) {
      setStatus({ error });
    }
  }, [dispatch]);

  useEffect(() => {
    loadApp();
  }, [loadApp]);

  function renderContent(): ReactNode {
    if (status === 'loading') {
      return <Splash />;
    }
    if (status === 'ready') {
      return children;
    }
    const failure = getFailure(status.error);
    return (
      <FailureScreen
        icon={FAILURE_ICONS[failure]}
        title={t(`startup.${failure}.title`)}
        message={t(`startup.${failure}.message`)}
        detail={failure === 'openFailed' ? String(status.error) : undefined}
        actionLabel={t('common.retry')}
        onAction={loadApp}
      />
    );
  }

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {renderContent()}
    </>
  );
}
