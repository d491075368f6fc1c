import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ButtonRow, type ButtonList} from '../../components/ButtonRow';
import {DONE_HERO_COLORS, HERO_COLORS, SPACING} from '../../styles/tokens';

const SHAPE_SIZE = 220;

interface HeroPanelProps {
  label: string;
  title: string;
  caption: string;
  buttons: ButtonList;
  isDone?: boolean;
}

export function HeroPanel({
  label,
  title,
  caption,
  buttons,
  isDone = false,
}: HeroPanelProps): ReactElement {
  const colors = isDone ? DONE_HERO_COLORS : HERO_COLORS;
  return (
    <View style={[styles.panel, {backgroundColor: colors.background}]}>
      <View style={[styles.shape, {backgroundColor: colors.shape}]} />
      <AppText variant="captionStrong" color={colors.text}>
        {label}
      </AppText>
      <AppText role="heading" variant="headline" color={colors.text}>
        {title}
      </AppText>
      <AppText variant="caption" color={colors.mutedText}>
        {caption}
      </AppText>
      {buttons.some(Boolean) && (
        <View style={styles.buttons}>
          <ButtonRow buttons={buttons} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.screen,
    borderRadius: 20,
    overflow: 'hidden',
  },
  shape: {
    position: 'absolute',
    top: -SHAPE_SIZE / 2,
    right: -70,
    width: SHAPE_SIZE,
    height: SHAPE_SIZE,
    borderRadius: SHAPE_SIZE / 2,
  },
  buttons: {marginTop: SPACING.md},
});
