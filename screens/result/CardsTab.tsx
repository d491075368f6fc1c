import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ClaimNotice} from '../../components/claims/ClaimNotice';
import type {ClaimSource} from '../../components/claims/claimSources';
import {FormScrollView} from '../../components/FormScrollView';
import {useCardContents} from '../../components/hooks/useCardContents';
import {useContentWidth} from '../../components/hooks/useContentWidth';
import {ScreenLayout} from '../../components/ScreenLayout';
import {CARD_FIELDS, isCardEmpty} from '../../lib/domain/cards/cardContents';
import {useActions} from '../../lib/store/hooks';
import type {RootNavigation} from '../../navigation/routeTypes';
import {SPACING} from '../../styles/tokens';
import {AnswerNotices} from './AnswerNotices';
import {CardSlot} from './CardSlot';

export function CardsTab({topicId}: {topicId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const {showToast} = useActions();
  const contents = useCardContents(topicId);
  const [scrollViewKey, setScrollViewKey] = useState(0);
  const slotSize = Math.floor((useContentWidth() - SPACING.sm) / 2);

  const claimSources: ClaimSource[] = contents.flatMap(content =>
    CARD_FIELDS.map(field => ({
      text: content[field],
      label: t('cards.name', {cardIndex: content.pageNumber}),
      onSelect: range =>
        navigation.navigate('CardEditor', {
          topicId,
          cardIndex: content.pageNumber,
          selection: {field, range},
        }),
    })),
  );

  function openPasteAnswer(): void {
    // Remounting scrolls to the top, where the answer's notice and Undo appear.
    setScrollViewKey(scrollViewKey + 1);
    navigation.navigate('PasteAnswer', {topicId});
  }

  function makeImages(): void {
    if (contents.every(isCardEmpty)) {
      showToast(t('cards.allEmpty'));
    } else {
      navigation.navigate('CardPreview', {topicId});
    }
  }

  return (
    <ScreenLayout
      buttons={[
        {
          label: t('result.pasteWholeAnswer'),
          variant: 'tonal',
          onPress: openPasteAnswer,
        },
        {
          label: t('cards.makeImages'),
          icon: 'image-multiple-outline',
          onPress: makeImages,
        },
      ]}>
      <FormScrollView key={scrollViewKey} gap={SPACING.sm}>
        <AnswerNotices topicId={topicId} />
        <ClaimNotice sources={claimSources} />
        <View style={styles.grid}>
          {contents.map(content => (
            <CardSlot
              key={content.pageNumber}
              content={content}
              size={slotSize}
              onPress={() =>
                navigation.navigate('CardEditor', {
                  topicId,
                  cardIndex: content.pageNumber,
                })
              }
            />
          ))}
        </View>
      </FormScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
