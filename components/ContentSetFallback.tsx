import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar} from './AppBar';
import {EmptyState} from './EmptyState';
import {FormScrollView} from './FormScrollView';
import type {ContentSetLoader} from './hooks/useContentSetLoader';
import {LoadingIndicator} from './LoadingIndicator';
import {ScreenLayout} from './ScreenLayout';

interface ContentSetFallbackProps {
  title: string;
  loader: ContentSetLoader;
}

/** The screen shown while a content set is loading, unreadable or gone. */
export function ContentSetFallback({
  title,
  loader,
}: ContentSetFallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenLayout header={<AppBar title={title} />}>
      {loader.status === 'loading' ? (
        <LoadingIndicator />
      ) : (
        <FormScrollView>
          {loader.status === 'failed' ? (
            <EmptyState
              icon="file-alert-outline"
              title={t('storage.contentUnreadableTitle')}
              message={t('storage.contentUnreadableMessage')}
              button={{label: t('common.retry'), onPress: loader.retryLoad}}
            />
          ) : (
            <EmptyState
              icon="file-question-outline"
              title={t('storage.contentMissingTitle')}
              message={t('storage.contentMissingMessage')}
            />
          )}
        </FormScrollView>
      )}
    </ScreenLayout>
  );
}
