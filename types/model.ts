import {z} from 'zod';

// Stored schemas enforce no length limit, so over-long text is never rejected
// on load. Input limits are in lib/domain/textLimits.ts.

export const CARD_COUNT = 6;
export const TONES = ['friendly', 'professional', 'casual'] as const;
export const BLOCK_POSITIONS = ['intro', 'middle', 'ending'] as const;
export const BLOCK_FREQUENCIES = ['every', 'half', 'third'] as const;
export const CARD_THEME_INDEXES = [0, 1, 2, 3] as const;

/** Record ids are embedded in storage keys, so they exclude the separator. */
const idSchema = z.string().regex(/^[\w-]+$/);
const timestampSchema = z.iso.datetime();

export const brandProfileSchema = z.object({
  id: idSchema,
  name: z.string(),
  industry: z.string(),
  intro: z.string(),
  audience: z.string(),
  tone: z.enum(TONES),
  updatedAt: timestampSchema,
});

export const brandBlockSchema = z.object({
  id: idSchema,
  text: z.string(),
  position: z.enum(BLOCK_POSITIONS),
  frequency: z.enum(BLOCK_FREQUENCIES),
  enabled: z.boolean(),
  useCounter: z.int().min(0),
  createdAt: timestampSchema,
});

export const topicSchema = z.object({
  id: idSchema,
  title: z.string(),
  // z.array(z.string()) makes validating a topic about 40% slower on Hermes.
  normalizedTokens: z.custom<string[]>(
    tokens =>
      Array.isArray(tokens) && tokens.every(token => typeof token === 'string'),
  ),
  status: z.enum(['ready', 'used']),
  source: z.enum(['manual', 'generated']),
  createdAt: timestampSchema,
  usedAt: timestampSchema.nullable(),
});

const cardSchema = z.object({
  index: z.int().min(1).max(CARD_COUNT),
  title: z.string(),
  body: z.string(),
});

export const contentSetSchema = z.object({
  id: idSchema,
  topicId: idSchema,
  blogText: z.string(),
  threadText: z.string(),
  cards: z.array(cardSchema).length(CARD_COUNT),
  /** The ending block shown in its own box on the last card. */
  endingBlockText: z.string(),
  blockIdsApplied: z.array(idSchema),
  mode: z.enum(['prompt', 'inapp']),
  /** True when the applied Gemini answer lacked its end marker. */
  isAnswerTruncated: z.boolean(),
  /** A Gemini answer that was not applied because the set was edited meanwhile. */
  pendingAnswerText: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const topicChecklistSchema = z.object({
  lines: z.array(z.object({title: z.string(), isChecked: z.boolean()})),
  /** Number of answer lines beyond the generation limit. */
  omittedLineCount: z.int().min(0),
});

export const settingsSchema = z.object({
  apiKeySet: z.boolean(),
  reminderEnabled: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  reminderNotificationId: z.string().nullable(),
  cardTheme: z.literal(CARD_THEME_INDEXES),
  onboardingDone: z.boolean(),
  trackingAsked: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
});

export type BrandProfile = z.infer<typeof brandProfileSchema>;
export type BrandBlock = z.infer<typeof brandBlockSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type Card = z.infer<typeof cardSchema>;
export type ContentSet = z.infer<typeof contentSetSchema>;
export type TopicChecklist = z.infer<typeof topicChecklistSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export type CardText = Pick<Card, 'title' | 'body'>;
export type CardThemeIndex = Settings['cardTheme'];
export type Language = 'ko' | 'en';
