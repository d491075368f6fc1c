import {useMemo} from 'react';
import {getCardContent} from '../../lib/domain/cards/cardContents';
import type {CardContent} from '../../lib/domain/cards/cardLayout';
import {useAppState} from '../../lib/store/hooks';

/** Returns the six cards of a loaded content set. Blog and thread edits do not change them. */
export function useCardContents(topicId: string): CardContent[] {
  const cards = useAppState(state => state.contentSets[topicId]?.cards);
  const endingBlockText = useAppState(
    state => state.contentSets[topicId]?.endingBlockText ?? '',
  );
  const businessName = useAppState(state => state.profile?.name ?? '');
  return useMemo(
    () =>
      (cards ?? []).map(card =>
        getCardContent(card, endingBlockText, businessName),
      ),
    [cards, endingBlockText, businessName],
  );
}
