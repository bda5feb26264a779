/** The keys of an English dictionary without the `_one` forms, since Japanese has one plural category. */
export type Translated<Dictionary> = {
  [Key in keyof Dictionary as Exclude<Key, `${string}_one`>]: Dictionary[Key] extends string
    ? string
    : Translated<Dictionary[Key]>;
};
