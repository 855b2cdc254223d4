import { z } from 'zod/v3';

/** Unlike `z.array().max()`, it rejects an oversized array without validating each item. */
export function createBoundedListSchema<Item extends z.ZodTypeAny>(item: Item, maximum: number) {
  return z
    .unknown()
    .superRefine((value, context) => {
      if (Array.isArray(value) && value.length > maximum) {
        context.addIssue({ code: 'too_big', type: 'array', maximum, inclusive: true, fatal: true });
      }
    })
    .pipe(z.array(item));
}
