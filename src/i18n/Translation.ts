import type { en } from './en';

type WidenStrings<Tree> = {
  readonly [Key in keyof Tree]: Tree[Key] extends string ? string : WidenStrings<Tree[Key]>;
};

/** Exactly the keys of `en`, so that a missing or extra key fails the type check. */
export type Translation = WidenStrings<typeof en>;
