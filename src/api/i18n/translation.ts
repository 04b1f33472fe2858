type PluralStem<Key> = Key extends `${infer Stem}_other` ? Stem : never;

/** The keys of an English resource, so that a missing or misspelt key fails the type check. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

/** Romanian also needs a `_few` form of each plural. */
export type RomanianTranslation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : RomanianTranslation<English[Key]>;
} & Record<`${PluralStem<keyof English>}_few`, string>;
