import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getToneColors, usePalette, type Tone} from '../styles/theme';
import {RADII, SPACING} from '../styles/tokens';
import {AppIcon, type IconName} from './AppIcon';
import {AppIconButton} from './AppIconButton';
import {AppText} from './AppText';
import {useAnnouncement} from './hooks/useAnnouncement';
import {LiveRegion} from './LiveRegion';
import {TextLink, type LinkAction} from './TextLink';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  actions?: LinkAction[];
  onDismiss?: () => void;
}

export function Notice({
  tone,
  title,
  message,
  actions = [],
  onDismiss,
}: NoticeProps): ReactElement {
  const {t} = useTranslation();
  const {background, foreground} = getToneColors(usePalette(), tone);
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <LiveRegion
      role="alert"
      style={[styles.notice, {backgroundColor: background}]}>
      <View style={styles.icon}>
        <AppIcon name={TONE_ICONS[tone]} size={18} color={foreground} />
      </View>
      <View
        style={[
          styles.texts,
          actions.length === 0 && styles.textsWithoutActions,
        ]}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
        <View style={styles.actions}>
          {actions.map(action => (
            <TextLink key={action.label} color={foreground} {...action} />
          ))}
        </View>
      </View>
      {onDismiss && (
        <AppIconButton
          icon="close"
          size={18}
          label={t('common.dismiss')}
          color={foreground}
          onPress={onDismiss}
        />
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    paddingLeft: SPACING.md,
  },
  icon: {paddingTop: 15, paddingRight: SPACING.sm},
  texts: {flex: 1, paddingTop: 14, paddingRight: SPACING.md},
  textsWithoutActions: {paddingBottom: 14},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl},
});
