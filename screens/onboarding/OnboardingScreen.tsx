import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {FormScrollView} from '../../components/FormScrollView';
import {ListRow} from '../../components/ListRow';
import {RowPanel} from '../../components/Panel';
import {ScreenLayout} from '../../components/ScreenLayout';
import {useActions} from '../../lib/store/hooks';
import type {RootScreenProps} from '../../navigation/routeTypes';
import {SPACING} from '../../styles/tokens';
import {SampleCardStack} from './SampleCardStack';

export function OnboardingScreen({
  navigation,
}: RootScreenProps<'Onboarding'>): ReactElement {
  const {t} = useTranslation();
  const {requestTrackingOnce, completeOnboarding} = useActions();

  useEffect(() => {
    requestTrackingOnce();
  }, [requestTrackingOnce]);

  function leaveOnboarding(nextRouteName: 'BrandSetup' | 'Backup'): void {
    if (navigation.isFocused()) {
      completeOnboarding();
      navigation.reset({
        index: 1,
        routes: [{name: 'Tabs'}, {name: nextRouteName}],
      });
    }
  }

  return (
    <ScreenLayout
      buttons={[
        {
          label: t('onboarding.setUpBrand'),
          onPress: () => leaveOnboarding('BrandSetup'),
        },
      ]}>
      <FormScrollView gap={SPACING.lg}>
        <SampleCardStack />
        <AppText role="heading" variant="title">
          {t('onboarding.title')}
        </AppText>
        <RowPanel>
          <ListRow
            icon="cellphone-lock"
            title={t('onboarding.storageTitle')}
            subtitle={t('onboarding.storageMessage')}
          />
          <ListRow
            icon="creation-outline"
            title={t('onboarding.aiTitle')}
            subtitle={t('onboarding.aiMessage')}
          />
          <ListRow
            icon="text-box-check-outline"
            title={t('onboarding.accuracyTitle')}
            subtitle={t('onboarding.accuracyMessage')}
          />
        </RowPanel>
        <AppButton
          variant="text"
          label={t('onboarding.restoreBackup')}
          onPress={() => leaveOnboarding('Backup')}
        />
      </FormScrollView>
    </ScreenLayout>
  );
}
