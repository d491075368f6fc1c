import {findClaims, type Claim} from '../../lib/domain/findClaims';
import type {TextRange} from '../hooks/useSelectionRequest';

export interface ClaimSource {
  text: string;
  /** Names the text when a notice covers several. */
  label?: string;
  /** Opens the text's editor with range selected. */
  onSelect: (range: TextRange) => void;
}

export interface ClaimFinding {
  source: ClaimSource;
  claim: Claim;
}

export function findSourceClaims(sources: ClaimSource[]): ClaimFinding[] {
  return sources.flatMap(source =>
    findClaims(source.text).map(claim => ({source, claim})),
  );
}
