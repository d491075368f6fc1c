import type {BrandBlock, BrandProfile} from '../../types/model';

export type SampleCard = [title: string, body: string];

/** A short post. Its blog text is composed from the cards. */
export interface SamplePost {
  title: string;
  lead: string;
  points: [SampleCard, SampleCard, SampleCard, SampleCard];
  action: SampleCard;
}

export interface SampleShop {
  profile: Omit<BrandProfile, 'id' | 'updatedAt'>;
  blockTexts: Record<BrandBlock['position'], string>;
  /** Oldest first. */
  usedPosts: SamplePost[];
  /** The oldest ready topic, which the sample answer is about. */
  todayPost: SamplePost & {blogParagraphs: string[]; threadText: string};
  draftPost: SamplePost;
  otherReadyTitles: string[];
  /** Includes one overlap with the bank and one within the list. */
  suggestedTitles: string[];
}
