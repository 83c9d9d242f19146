import type en from './locales/en';

/** Drops the `_one` forms, because only `_other` exists in every language. */
type RequiredKeys<Table> = {
  [Key in keyof Table as Key extends `${string}_one` ? never : Key]: Table[Key] extends string
    ? string
    : RequiredKeys<Table[Key]>;
};

/** The keys that every language must have. The English table defines them. */
export type StringTable = RequiredKeys<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
