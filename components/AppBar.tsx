import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGoBack} from '../navigation/useGoBack';
import {usePalette} from '../styles/theme';
import {COMPACT_FONT_SCALE_LIMIT, SPACING} from '../styles/tokens';
import {AppIconButton} from './AppIconButton';
import {AppText} from './AppText';
import {TextLink, type LinkAction} from './TextLink';

interface AppBarProps {
  title: string;
  /** An editor slides up and closes. Any other screen goes back. */
  isEditor?: boolean;
  action?: LinkAction;
}

export function AppBar({
  title,
  isEditor = false,
  action,
}: AppBarProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <AppIconButton
        icon={isEditor ? 'close' : 'arrow-left'}
        label={t(isEditor ? 'common.close' : 'common.back')}
        color={palette.text}
        size={24}
        onPress={goBack}
      />
      <AppText
        role="heading"
        variant="barTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.title}>
        {title}
      </AppText>
      {action && (
        <View style={styles.action}>
          <TextLink isCompact {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: SPACING.screen,
  },
  title: {flex: 1},
  action: {maxWidth: '50%', marginLeft: SPACING.lg},
});
