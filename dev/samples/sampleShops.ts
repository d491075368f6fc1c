import type {Language} from '../../types/model';
import {ENGLISH_SHOP} from './englishShop';
import {KOREAN_SHOP} from './koreanShop';
import type {SampleCard, SamplePost, SampleShop} from './sampleTypes';

export const SAMPLE_SHOPS: Record<Language, SampleShop> = {
  ko: KOREAN_SHOP,
  en: ENGLISH_SHOP,
};

export function getSampleCards(post: SamplePost): SampleCard[] {
  return [[post.title, post.lead], ...post.points, post.action];
}
