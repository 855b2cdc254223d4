import { z } from 'zod/v3';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { countCharacters } from '../../utils/text';

export const idSchema = z.string().min(1);

/** Epoch milliseconds, up to a year that formats with four digits. */
export const timestampSchema = z.number().min(0).max(Date.UTC(9999, 0));

export const e164Schema = z.string().regex(/^\+[1-9]\d{3,18}$/);

/** E.164, or the digits of an emergency or service number. */
export const callableNumberSchema = z.union([e164Schema, z.string().regex(/^\d{2,6}$/)]);

/** A file name in the `PhotoLibrary`, never a path. */
export const photoFileNameSchema = z.string().regex(/^[\w-]+\.\w+$/);

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

export function createTextSchema(maxLength: number) {
  return z.string().refine(text => countCharacters(text) <= maxLength);
}

export const personNameSchema = createTextSchema(MAX_NAME_LENGTH).refine(name => name !== '');

export function createNumberChoiceSchema<Choice extends number>(choices: readonly Choice[]) {
  return z.custom<Choice>(value => choices.some(choice => choice === value));
}
