import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {CardThumbnail} from '../../components/CardThumbnail';
import {useContentWidth} from '../../components/hooks/useContentWidth';
import {useSampleCardContent} from '../../components/hooks/useSampleCardContent';
import {SPACING} from '../../styles/tokens';

const MAX_FRONT_CARD_SIZE = 200;

export function SampleCardStack(): ReactElement {
  const frontSize = Math.min(MAX_FRONT_CARD_SIZE, useContentWidth() * 0.58);
  const backSize = frontSize * 0.82;
  const getBackTransform = (direction: 1 | -1): ViewStyle => ({
    transform: [
      {translateX: direction * frontSize * 0.42},
      {translateY: frontSize * 0.1},
      {rotate: `${direction * 10}deg`},
    ],
  });
  return (
    <View aria-hidden style={styles.stack}>
      <View style={[styles.backCard, getBackTransform(-1)]}>
        <CardThumbnail
          content={useSampleCardContent('inner')}
          themeIndex={1}
          size={backSize}
        />
      </View>
      <View style={[styles.backCard, getBackTransform(1)]}>
        <CardThumbnail
          content={useSampleCardContent('closing')}
          themeIndex={2}
          size={backSize}
        />
      </View>
      <CardThumbnail
        content={useSampleCardContent('cover')}
        themeIndex={0}
        size={frontSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.xl,
  },
  backCard: {position: 'absolute'},
});
