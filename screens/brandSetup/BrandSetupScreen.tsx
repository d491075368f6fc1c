import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {BrandBlocksRow} from '../../components/BrandBlocksRow';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {FormScrollView} from '../../components/FormScrollView';
import {FormTextField} from '../../components/FormTextField';
import {useUnsavedChangesGuard} from '../../components/hooks/useUnsavedChangesGuard';
import {useValidatedForm} from '../../components/hooks/useValidatedForm';
import {Notice} from '../../components/Notice';
import {RowPanel} from '../../components/Panel';
import {ReadOnlyScreen} from '../../components/ReadOnlyScreen';
import {ScreenLayout} from '../../components/ScreenLayout';
import {profileFormSchema} from '../../lib/domain/formSchemas';
import {TEXT_LIMITS} from '../../lib/domain/textLimits';
import type {ProfileFields} from '../../lib/store/brandActions';
import {useActions, useAppState} from '../../lib/store/hooks';
import type {RootScreenProps} from '../../navigation/routeTypes';
import {SPACING} from '../../styles/tokens';
import {TONES} from '../../types/model';

const EMPTY_PROFILE: ProfileFields = {
  name: '',
  industry: '',
  intro: '',
  audience: '',
  tone: 'friendly',
};

export function BrandSetupScreen(
  props: RootScreenProps<'BrandSetup'>,
): ReactElement {
  const {t} = useTranslation();
  const isUnreadable = useAppState(state =>
    state.unreadableParts.includes('profile'),
  );
  return isUnreadable ? (
    <ReadOnlyScreen title={t('brand.title')} />
  ) : (
    <BrandForm {...props} />
  );
}

function BrandForm({
  navigation,
  route,
}: RootScreenProps<'BrandSetup'>): ReactElement {
  const {t} = useTranslation();
  const {saveProfile, showToast} = useActions();
  const profile = useAppState(state => state.profile);
  const {isDirty, getField, submitForm} = useValidatedForm(
    profileFormSchema,
    profile ?? EMPTY_PROFILE,
    saveFields,
  );
  const tone = getField('tone');
  const {discardDialog, saveAndLeave} = useUnsavedChangesGuard(isDirty);

  function saveFields(fields: ProfileFields): void {
    saveAndLeave(
      () => saveProfile(fields),
      () => {
        showToast(t('brand.saved'));
        navigation.popTo('Tabs', {screen: 'Home'});
      },
    );
  }

  return (
    <ScreenLayout
      header={<AppBar title={t('brand.title')} />}
      buttons={[{label: t('common.save'), onPress: submitForm}]}>
      <FormScrollView gap={SPACING.lg}>
        {route.params?.isRedirect ? (
          <Notice tone="info" message={t('brand.required')} />
        ) : (
          <AppText isMuted>{t('brand.description')}</AppText>
        )}
        <FormTextField
          field={getField('name')}
          lengthRange={TEXT_LIMITS.businessName}
          label={t('brand.name')}
          placeholder={t('brand.namePlaceholder')}
        />
        <FormTextField
          field={getField('industry')}
          lengthRange={TEXT_LIMITS.industry}
          label={t('brand.industry')}
          placeholder={t('brand.industryPlaceholder')}
        />
        <FormTextField
          multiline
          field={getField('intro')}
          lengthRange={TEXT_LIMITS.brandIntro}
          label={t('brand.intro')}
          placeholder={t('brand.introPlaceholder')}
          hint={t('brand.introHint', {min: TEXT_LIMITS.brandIntro.min})}
        />
        <FormTextField
          field={getField('audience')}
          lengthRange={TEXT_LIMITS.audience}
          label={t('brand.audience')}
          placeholder={t('brand.audiencePlaceholder')}
        />
        <ChoiceGroup
          label={t('brand.tone')}
          values={TONES}
          selectedValue={tone.value}
          getValueLabel={value => t(`brand.tones.${value}`)}
          onChange={tone.onChange}
        />
        <RowPanel>
          <BrandBlocksRow />
        </RowPanel>
      </FormScrollView>
      {discardDialog}
    </ScreenLayout>
  );
}
