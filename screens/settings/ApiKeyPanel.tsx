import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useAnnouncement} from '../../components/hooks/useAnnouncement';
import {useSystemLinks} from '../../components/hooks/useSystemLinks';
import {LiveRegion} from '../../components/LiveRegion';
import {Notice} from '../../components/Notice';
import {Panel} from '../../components/Panel';
import {SectionHeading} from '../../components/SectionHeading';
import {TextField} from '../../components/TextField';
import {TextLink} from '../../components/TextLink';
import {useAppState} from '../../lib/store/hooks';
import {usePalette} from '../../styles/theme';
import {SPACING} from '../../styles/tokens';
import type {ApiKeyForm} from './useApiKeyForm';

const API_KEY_PAGE_URL = 'https://aistudio.google.com/apikey';
const STORED_KEY_MASK = '•'.repeat(16);

export function ApiKeyPanel({form}: {form: ApiKeyForm}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {openUrl} = useSystemLinks();
  const hasApiKey = useAppState(state => state.settings.apiKeySet);
  const isApiKeyUnreadable = useAppState(state => state.isApiKeyUnreadable);
  const [openDialog, setOpenDialog] = useState<'help' | 'remove' | null>(null);

  const doesKeyWork = form.testResult === 'works';
  const testError = form.testResult === 'works' ? null : form.testResult;
  const error = isApiKeyUnreadable ? 'keyUnreadable' : testError;
  const statusLabel = t(
    doesKeyWork ? 'settings.apiKey.works' : 'settings.apiKey.saved',
  );
  useAnnouncement(doesKeyWork ? statusLabel : undefined);

  return (
    <Panel style={styles.panel}>
      <SectionHeading
        title={t('settings.apiKey.title')}
        trailing={
          <LiveRegion>
            {hasApiKey && (
              <Badge
                label={statusLabel}
                tone={doesKeyWork ? 'success' : 'info'}
              />
            )}
          </LiveRegion>
        }
      />
      <TextField
        isFilled
        isLabelHidden
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        label={t('settings.apiKey.title')}
        placeholder={
          hasApiKey ? STORED_KEY_MASK : t('settings.apiKey.placeholder')
        }
        value={form.typedText}
        error={form.isInvalid ? t('settings.apiKey.invalid') : undefined}
        onChangeText={form.changeText}
        onBlur={form.saveTypedKey}
        accessory={
          <AppButton
            variant="tonal"
            label={t('settings.apiKey.test')}
            isLoading={form.isTesting}
            isDisabled={
              form.isInvalid || (!hasApiKey && form.typedText.trim() === '')
            }
            onPress={form.testKey}
            style={styles.testButton}
          />
        }
      />
      {error && (
        <Notice
          tone="error"
          title={t(`generation.errors.${error}.title`)}
          message={t(`generation.errors.${error}.message`)}
        />
      )}
      <View>
        <AppText variant="caption" isMuted>
          {t('settings.apiKey.notice')}
        </AppText>
        <View style={styles.links}>
          <TextLink
            label={t('settings.apiKey.help')}
            onPress={() => setOpenDialog('help')}
          />
          {hasApiKey && (
            <TextLink
              label={t('settings.apiKey.remove')}
              color={palette.error}
              onPress={() => setOpenDialog('remove')}
            />
          )}
        </View>
      </View>
      {openDialog === 'help' && (
        <ConfirmDialog
          title={t('settings.apiKey.help')}
          message={t('settings.apiKey.helpSteps')}
          cancelLabel={t('common.close')}
          confirmLabel={t('settings.apiKey.openPage')}
          onConfirm={() => openUrl(API_KEY_PAGE_URL)}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'remove' && (
        <ConfirmDialog
          isDestructive
          title={t('settings.apiKey.removeTitle')}
          message={t('settings.apiKey.removeMessage')}
          confirmLabel={t('settings.apiKey.remove')}
          onConfirm={form.removeKey}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingBottom: SPACING.xs},
  testButton: {minWidth: 72},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xl,
  },
});
