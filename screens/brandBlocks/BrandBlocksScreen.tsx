import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {ClaimNotice} from '../../components/claims/ClaimNotice';
import {EmptyState} from '../../components/EmptyState';
import {FormScrollView} from '../../components/FormScrollView';
import {ReadOnlyScreen} from '../../components/ReadOnlyScreen';
import {ScreenLayout} from '../../components/ScreenLayout';
import {SectionHeading} from '../../components/SectionHeading';
import {useAppState} from '../../lib/store/hooks';
import type {RootScreenProps} from '../../navigation/routeTypes';
import {SPACING} from '../../styles/tokens';
import {BLOCK_POSITIONS} from '../../types/model';
import {BlockItem} from './BlockItem';

export function BrandBlocksScreen({
  navigation,
}: RootScreenProps<'BrandBlocks'>): ReactElement {
  const {t} = useTranslation();
  const blocks = useAppState(state => state.blocks);
  const isUnreadable = useAppState(state =>
    state.unreadableParts.includes('blocks'),
  );
  if (isUnreadable) {
    return <ReadOnlyScreen title={t('blocks.title')} />;
  }

  const usedPositions = BLOCK_POSITIONS.filter(position =>
    blocks.some(block => block.position === position),
  );
  return (
    <ScreenLayout
      header={<AppBar title={t('blocks.title')} />}
      buttons={[
        {
          label: t('blocks.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('BlockEditor'),
        },
      ]}>
      <FormScrollView gap={SPACING.lg}>
        {blocks.length === 0 ? (
          <EmptyState
            icon="text-box-plus-outline"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        ) : (
          <AppText isMuted>{t('blocks.description')}</AppText>
        )}
        <ClaimNotice
          sources={blocks.map(block => ({
            text: block.text,
            label: t(`blocks.positions.${block.position}`),
            onSelect: selection =>
              navigation.navigate('BlockEditor', {
                blockId: block.id,
                selection,
              }),
          }))}
        />
        {usedPositions.map(position => (
          <View key={position} style={styles.section}>
            <SectionHeading title={t(`blocks.positions.${position}`)} />
            {blocks
              .filter(block => block.position === position)
              .map(block => (
                <BlockItem
                  key={block.id}
                  block={block}
                  onPress={() =>
                    navigation.navigate('BlockEditor', {blockId: block.id})
                  }
                />
              ))}
          </View>
        ))}
      </FormScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({section: {gap: SPACING.md}});
