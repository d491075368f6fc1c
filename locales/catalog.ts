import type {englishCatalog} from './en/catalog';

export type Catalog = typeof englishCatalog;

/**
 * Phones have no Intl.PluralRules, so a plural is an unsuffixed key plus an
 * English-only "_one" key. Korean has just the unsuffixed keys.
 */
export type WithoutSingulars<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one`
    ? never
    : Key]: Messages[Key] extends string
    ? string
    : WithoutSingulars<Messages[Key]>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Catalog};
  }
}
