import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActions} from '../../lib/store/hooks';
import type {RootNavigation} from '../../navigation/routeTypes';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';
import {Notice} from '../Notice';
import {Panel} from '../Panel';
import {ProgressStatus} from '../ProgressStatus';
import type {GenerationMode} from './useGenerationMode';

interface GenerationStatusViewProps {
  generationKey: string;
  mode: GenerationMode;
}

/** The progress or the failure of an in-app generation. */
export function GenerationStatusView({
  generationKey,
  mode,
}: GenerationStatusViewProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const {cancelGeneration} = useActions();
  const {status} = mode;

  function openSettings(): void {
    navigation.popTo('Tabs', {screen: 'Settings'});
  }

  if (status === undefined) {
    return null;
  }
  if (status === 'running') {
    return (
      <Panel>
        <ProgressStatus label={t('generation.running')} />
        <AppText variant="caption" isMuted>
          {t('generation.runningHint')}
        </AppText>
        <AppButton
          variant="tonal"
          label={t('common.cancel')}
          onPress={() => cancelGeneration(generationKey)}
        />
      </Panel>
    );
  }
  const isKeyError = status === 'keyRejected' || status === 'keyUnreadable';
  return (
    <Notice
      tone="error"
      title={t(`generation.errors.${status}.title`)}
      message={t(`generation.errors.${status}.message`)}
      actions={[
        {
          label: t('generation.continueInPromptMode'),
          onPress: mode.switchToPromptMode,
        },
        ...(isKeyError
          ? [{label: t('generation.openSettings'), onPress: openSettings}]
          : []),
      ]}
    />
  );
}
