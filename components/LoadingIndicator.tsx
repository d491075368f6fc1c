import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../styles/theme';

export function LoadingIndicator(): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      accessible
      // The native indicator ignores aria-label.
      accessibilityLabel={t('common.loading')}
      color={palette.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({indicator: {flex: 1}});
