import {useState, type ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useActions, useAppState} from '../../lib/store/hooks';
import {RootNavigator} from '../../navigation/RootNavigator';
import {EmptyState} from '../EmptyState';
import {FormScrollView} from '../FormScrollView';
import {AppFrame} from './AppFrame';
import {useAppLifecycle} from './useAppLifecycle';

export function AppShell(): ReactElement {
  const {flushWrites} = useActions();
  useAppLifecycle();
  // Dialogs render in the frame's portal host, so the boundary encloses the frame.
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onError={flushWrites}>
      <AppContent />
    </ErrorBoundary>
  );
}

/** Shows the navigator once the data has loaded, so the first screen is the right one. */
function AppContent(): ReactElement {
  const {t} = useTranslation();
  const loadStatus = useAppState(state => state.loadStatus);
  const [isCardPreviewOpen, setIsCardPreviewOpen] = useState(false);

  return (
    <AppFrame hasAdSlot={loadStatus === 'ready' && !isCardPreviewOpen}>
      {loadStatus === 'ready' ? (
        <RootNavigator
          onRouteChange={routeName =>
            setIsCardPreviewOpen(routeName === 'CardPreview')
          }
        />
      ) : (
        <FormScrollView>
          {loadStatus === 'newerFormat' && (
            <EmptyState
              icon="update"
              title={t('storage.newerFormatTitle')}
              message={t('storage.newerFormatMessage')}
            />
          )}
        </FormScrollView>
      )}
    </AppFrame>
  );
}

function RecoveryScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <AppFrame hasAdSlot>
      <FormScrollView>
        <EmptyState
          icon="restart-alert"
          title={t('recovery.title')}
          message={t('recovery.message')}
          button={{label: t('recovery.goHome'), onPress: resetErrorBoundary}}
        />
      </FormScrollView>
    </AppFrame>
  );
}
