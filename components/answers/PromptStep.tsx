import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook} from '../../styles/theme';
import {RADII, SPACING} from '../../styles/tokens';
import {AppText} from '../AppText';
import {ButtonRow} from '../ButtonRow';
import {useTextExport} from '../hooks/useTextExport';
import {TextLink} from '../TextLink';
import {StepPanel} from './StepPanel';

const COLLAPSED_LINE_COUNT = 3;

/** prompt is null while the request that it needs is invalid. */
export function PromptStep({prompt}: {prompt: string | null}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {copyText, shareText} = useTextExport();
  const [isExpanded, setIsExpanded] = useState(false);
  const isDisabled = prompt === null;
  return (
    <StepPanel stepNumber={1} title={t('prompt.title')}>
      {prompt !== null && (
        <View style={styles.promptBox}>
          <AppText
            variant="caption"
            isMuted
            numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
            {isExpanded ? prompt : prompt.replace(/\n+/g, '\n')}
          </AppText>
          <TextLink
            label={t(isExpanded ? 'prompt.showLess' : 'prompt.showAll')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
      <ButtonRow
        buttons={[
          {
            label: t('common.copy'),
            icon: 'content-copy',
            isDisabled,
            onPress: () => prompt && copyText(prompt, t('prompt.copied')),
          },
          {
            label: t('common.share'),
            icon: 'share-variant-outline',
            variant: 'tonal',
            isDisabled,
            onPress: () => prompt && shareText(prompt),
          },
        ]}
      />
    </StepPanel>
  );
}

const useStyles = createStylesHook(palette => ({
  promptBox: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: palette.fieldFill,
  },
}));
