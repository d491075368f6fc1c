import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../styles/theme';
import {AppBar} from './AppBar';
import {EmptyState} from './EmptyState';
import {FormScrollView} from './FormScrollView';
import type {ContentSetLoader} from './hooks/useContentSetLoader';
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
  const palette = usePalette();
  return (
    <ScreenLayout header={<AppBar title={title} />}>
      {loader.status === 'loading' ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.primary}
          style={styles.indicator}
        />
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

const styles = StyleSheet.create({indicator: {flex: 1}});
