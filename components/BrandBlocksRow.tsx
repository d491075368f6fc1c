import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppState} from '../lib/store/hooks';
import type {RootNavigation} from '../navigation/routeTypes';
import {ListRow} from './ListRow';

export function BrandBlocksRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const blockCount = useAppState(state => state.blocks.length);
  return (
    <ListRow
      icon="text-box-plus-outline"
      title={t('blocks.title')}
      subtitle={
        blockCount > 0
          ? t('blocks.count', {count: blockCount})
          : t('blocks.description')
      }
      onPress={() => navigation.navigate('BrandBlocks')}
    />
  );
}
