import {z} from 'zod';
import {BLOCK_FREQUENCIES, BLOCK_POSITIONS, TONES} from '../../types/model';
import {
  isLengthInRange,
  MAX_GENERATED_TOPIC_COUNT,
  TEXT_LIMITS,
  type LengthRange,
} from './textLimits';
import {cleanTitle} from './topics';

function createTextSchema(range: LengthRange): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(/\r\n?/g, '\n'))
    .normalize('NFC')
    .trim()
    .refine(text => isLengthInRange(text, range));
}

export const profileFormSchema = z.object({
  name: createTextSchema(TEXT_LIMITS.businessName),
  industry: createTextSchema(TEXT_LIMITS.industry),
  intro: createTextSchema(TEXT_LIMITS.brandIntro),
  audience: createTextSchema(TEXT_LIMITS.audience),
  tone: z.enum(TONES),
});

export const blockFormSchema = z.object({
  text: createTextSchema(TEXT_LIMITS.blockText),
  position: z.enum(BLOCK_POSITIONS),
  frequency: z.enum(BLOCK_FREQUENCIES),
});

export const topicFormSchema = z.object({
  title: z.string().overwrite(cleanTitle).refine(isValidTitle),
});

export function isValidTitle(title: string): boolean {
  return isLengthInRange(title, TEXT_LIMITS.topicTitle);
}

/** Returns null unless text is a whole number from 1 to the generation limit. */
export function parseTopicCount(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  const count = Number(digits);
  return /^\d+$/.test(digits) &&
    count >= 1 &&
    count <= MAX_GENERATED_TOPIC_COUNT
    ? count
    : null;
}

/**
 * Returns the key without the whitespace, zero-width characters and quotes that
 * copying adds around it, or null when it cannot be sent in a header.
 */
export function parseApiKey(text: string): string | null {
  const apiKey = text
    .replace(/[\u200b-\u200d\u2060\ufeff]/g, '')
    .trim()
    .replace(/^["'`“‘]|["'`”’]$/g, '');
  return isValidApiKey(apiKey) ? apiKey : null;
}

/** Printable ASCII without spaces. Keys have no fixed prefix or length. */
export function isValidApiKey(apiKey: string): boolean {
  return /^[!-~]+$/.test(apiKey);
}
