import type { z } from 'zod/v3';

export interface DecodedTable<Value> {
  value: Value;
  /** The records or fields that failed validation and are absent from `value`. */
  rejectedValues: unknown[];
}

/** The value stored under one storage key. */
export interface Table<Value> {
  defaultValue: Value;
  decode(storedValue: unknown): DecodedTable<Value>;
}

interface ListConstraints<Item> {
  maxCount?: number;
  /** No two records may share any of the returned keys. */
  getUniqueKeys?(item: Item): string[];
}

/** A list of records, each validated on its own. */
export function defineListTable<Item>(
  schema: z.ZodType<Item, z.ZodTypeDef, unknown>,
  { maxCount = Infinity, getUniqueKeys = () => [] }: ListConstraints<Item> = {},
): Table<Item[]> {
  function decode(storedValue: unknown): DecodedTable<Item[]> {
    if (!Array.isArray(storedValue)) {
      return { value: [], rejectedValues: [storedValue] };
    }
    const value: Item[] = [];
    const rejectedValues: unknown[] = [];
    const usedKeys = new Set<string>();
    for (const storedItem of storedValue) {
      const result = schema.safeParse(storedItem);
      const keys = result.success ? getUniqueKeys(result.data) : [];
      if (result.success && value.length < maxCount && !keys.some(key => usedKeys.has(key))) {
        value.push(result.data);
        keys.forEach(key => usedKeys.add(key));
      } else {
        rejectedValues.push(storedItem);
      }
    }
    return { value, rejectedValues };
  }
  return { defaultValue: [], decode };
}

/** A single record. Each field is validated on its own, and an invalid one takes its default. */
export function defineSingletonTable<Schema extends z.AnyZodObject>(
  schema: Schema,
  defaultValue: z.infer<Schema>,
): Table<z.infer<Schema>> {
  function decode(storedValue: unknown): DecodedTable<z.infer<Schema>> {
    if (typeof storedValue !== 'object' || storedValue === null || Array.isArray(storedValue)) {
      return { value: defaultValue, rejectedValues: [storedValue] };
    }
    const storedFields: Record<string, unknown> = { ...defaultValue, ...storedValue };
    const value: Record<string, unknown> = { ...defaultValue };
    const rejectedValues: unknown[] = [];
    for (const [fieldName, fieldSchema] of Object.entries<z.ZodTypeAny>(schema.shape)) {
      const result = fieldSchema.safeParse(storedFields[fieldName]);
      if (result.success) {
        value[fieldName] = result.data;
      } else {
        rejectedValues.push({ [fieldName]: storedFields[fieldName] });
      }
    }
    return { value, rejectedValues };
  }
  return { defaultValue, decode };
}
