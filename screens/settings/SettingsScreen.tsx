import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BrandBlocksRow} from '../../components/BrandBlocksRow';
import {FormScrollView} from '../../components/FormScrollView';
import {useLastBackupText} from '../../components/hooks/useLastBackupText';
import {ListRow} from '../../components/ListRow';
import {RowPanel} from '../../components/Panel';
import {ScreenLayout} from '../../components/ScreenLayout';
import {SectionHeading} from '../../components/SectionHeading';
import {useAppState} from '../../lib/store/hooks';
import type {TabScreenProps} from '../../navigation/routeTypes';
import {ApiKeyPanel} from './ApiKeyPanel';
import {CardStylePanel} from './CardStylePanel';
import {DeleteAllRow} from './DeleteAllRow';
import {ReminderPanel} from './ReminderPanel';
import {useApiKeyForm} from './useApiKeyForm';

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const profile = useAppState(state => state.profile);
  const lastBackupText = useLastBackupText();
  const apiKeyForm = useApiKeyForm();
  return (
    <ScreenLayout>
      <FormScrollView>
        <SectionHeading variant="title" title={t('tabs.Settings')} />
        <RowPanel>
          <ListRow
            icon="storefront-outline"
            title={t('brand.title')}
            subtitle={
              profile ? profile.name || profile.industry : t('settings.noBrand')
            }
            onPress={() => navigation.navigate('BrandSetup')}
          />
          <BrandBlocksRow />
        </RowPanel>
        <ApiKeyPanel form={apiKeyForm} />
        <ReminderPanel />
        <CardStylePanel />
        <RowPanel>
          <ListRow
            icon="tray-arrow-up"
            title={t('backup.title')}
            subtitle={lastBackupText}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <DeleteAllRow
            // Leaving the screen would store a key that is still in its field.
            onDeleteStart={() => apiKeyForm.changeText('')}
            onDeleted={() => navigation.navigate('Home')}
          />
        </RowPanel>
      </FormScrollView>
    </ScreenLayout>
  );
}
