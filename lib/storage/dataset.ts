import {z} from 'zod';
import {
  brandBlockSchema,
  brandProfileSchema,
  contentSetSchema,
  settingsSchema,
  topicChecklistSchema,
  topicSchema,
  type Settings,
} from '../../types/model';

/** Version of both the stored data and the backup file. */
export const FORMAT_VERSION = 1;

export const DEFAULT_SETTINGS: Settings = {
  apiKeySet: false,
  reminderEnabled: false,
  reminderTime: '09:00',
  reminderNotificationId: null,
  cardTheme: 0,
  onboardingDone: false,
  trackingAsked: false,
  lastBackupAt: null,
};

/** The records that exist once per dataset. Each name is also its key. */
export const singletonsSchema = z.object({
  profile: brandProfileSchema.nullable(),
  blocks: z.array(brandBlockSchema),
  settings: settingsSchema,
  topicChecklist: topicChecklistSchema.nullable(),
});

export const datasetSchema = singletonsSchema.extend({
  topics: z.array(topicSchema),
  contentSets: z.array(contentSetSchema),
  /** Stored values that failed validation, kept verbatim. */
  recoveredValues: z.array(z.object({id: z.string(), rawValue: z.string()})),
});

export type Singletons = z.infer<typeof singletonsSchema>;
export type SingletonName = keyof Singletons;
export type Dataset = z.infer<typeof datasetSchema>;

export const SINGLETON_NAMES: SingletonName[] =
  singletonsSchema.keyof().options;

export function hasNewerFormatVersion(value: unknown): boolean {
  return z
    .object({formatVersion: z.number().gt(FORMAT_VERSION)})
    .safeParse(value).success;
}
