export type AccessibleName = string | RegExp;

/** A query normalises the white space of an accessible name before it applies a pattern. */
function toPatternSource(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, ' ');
}

/** Matches the name of a row, which is its `title` and then any detail after a comma. */
export function matchTitle(title: string): RegExp {
  return new RegExp(`^${toPatternSource(title)}(,|$)`);
}

export function matchSubstring(text: string): RegExp {
  return new RegExp(toPatternSource(text));
}
