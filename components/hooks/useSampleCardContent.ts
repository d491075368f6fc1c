import {useTranslation} from 'react-i18next';
import type {CardContent} from '../../lib/domain/cards/cardLayout';
import {useAppState} from '../../lib/store/hooks';
import {CARD_COUNT} from '../../types/model';

const PAGE_NUMBERS = {cover: 1, inner: 2, closing: CARD_COUNT};

/** Returns a card that shows what a layout and theme look like. */
export function useSampleCardContent(
  variant: CardContent['variant'],
): CardContent {
  const {t} = useTranslation();
  const businessName = useAppState(state => state.profile?.name);
  return {
    variant,
    title: t(`sampleCards.${variant}.title`),
    body: t(`sampleCards.${variant}.body`),
    endingBlockText: t('sampleCards.endingBlockText'),
    businessName: businessName || t('common.appName'),
    pageNumber: PAGE_NUMBERS[variant],
    pageCount: CARD_COUNT,
  };
}
