/** The keys that a Chinese locale must have: those of English, without the singular forms. */
export type Translation<English> = {
  [Key in Exclude<keyof English, `${string}_one`>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
