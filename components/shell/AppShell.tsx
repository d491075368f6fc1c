import {useState, type ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useActions, useAppState} from '../../lib/store/hooks';
import {RootNavigator} from '../../navigation/RootNavigator';
import {EmptyState} from '../EmptyState';
import {FormScrollView} from '../FormScrollView';
import {AppFrame} from './AppFrame';
import {useAppLifecycle} from './useAppLifecycle';

/** Shows the navigator once the data has loaded, so the first screen is the right one. */
export function AppShell(): ReactElement {
  const {t} = useTranslation();
  const {flushWrites} = useActions();
  const loadStatus = useAppState(state => state.loadStatus);
  const [isCardPreviewOpen, setIsCardPreviewOpen] = useState(false);
  useAppLifecycle();

  return (
    <AppFrame hasAdSlot={loadStatus === 'ready' && !isCardPreviewOpen}>
      {loadStatus === 'ready' ? (
        <ErrorBoundary
          FallbackComponent={RecoveryScreen}
          onError={flushWrites}
          onReset={() => setIsCardPreviewOpen(false)}>
          <RootNavigator
            onRouteChange={routeName =>
              setIsCardPreviewOpen(routeName === 'CardPreview')
            }
          />
        </ErrorBoundary>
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
    <FormScrollView>
      <EmptyState
        icon="restart-alert"
        title={t('recovery.title')}
        message={t('recovery.message')}
        button={{label: t('recovery.goHome'), onPress: resetErrorBoundary}}
      />
    </FormScrollView>
  );
}
