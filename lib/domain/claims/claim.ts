import type {ClaimCategory} from './claimCategory';

/** Indexes count UTF-16 code units; `endIndex` is exclusive. */
export type Claim = {
  startIndex: number;
  endIndex: number;
  category: ClaimCategory;
};
