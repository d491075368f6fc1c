import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar} from './AppBar';
import {EmptyState} from './EmptyState';
import {FormScrollView} from './FormScrollView';
import {ScreenLayout} from './ScreenLayout';

/** Replaces a screen whose record is unreadable. The frame's notice offers Retry. */
export function ReadOnlyScreen({title}: {title: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenLayout header={<AppBar title={title} />}>
      <FormScrollView>
        <EmptyState
          icon="file-alert-outline"
          title={t('storage.readOnlyTitle')}
          message={t('storage.readOnly')}
        />
      </FormScrollView>
    </ScreenLayout>
  );
}
