import { APPEARANCES } from '../artwork/appearances';
import { drawPortrait } from '../artwork/portraits';

export interface Person {
  /** Also the id of the person's contact record. */
  id: keyof typeof APPEARANCES;
  name: string;
  fullName: string;
  /** In 555-0100 to 555-0199, the range reserved for fiction. */
  phone: string;
  email: string | null;
  portraitUri: string;
}

function createPerson(
  id: Person['id'],
  name: string,
  fullName: string,
  phone: string,
  email: string | null = null,
): Person {
  return { id, name, fullName, phone, email, portraitUri: drawPortrait(APPEARANCES[id]) };
}

export const ANNA = createPerson(
  'anna',
  'Anna',
  'Anna Example',
  '+12025550101',
  'anna@example.com',
);
export const DAVID = createPerson(
  'david',
  'David',
  'David Example',
  '+12025550102',
  'david@example.com',
);
export const PRIYA = createPerson('priya', 'Priya', 'Priya Nair', '+12025550103');
export const DOCTOR = createPerson(
  'okafor',
  'Dr Okafor',
  'Dr Okafor',
  '+12025550104',
  'surgery@example.com',
);
export const TOM = createPerson('tom', 'Tom', 'Tom Example', '+12025550105', 'tom@example.com');
export const MARGARET = createPerson('margaret', 'Margaret', 'Margaret Hale', '+12025550106');
const LUIS = createPerson('luis', 'Luis', 'Luis Ortega', '+12025550107');
const MEI = createPerson('mei', 'Mei', 'Mei Chen', '+12025550108', 'mei@example.com');
const GEORGE = createPerson('george', 'George', 'George Whitfield', '+12025550109');

/** In the address book, but not on Home. */
export const ROSA = createPerson(
  'rosa',
  'Rosa',
  'Rosa Álvarez',
  '+12025550110',
  'rosa@example.com',
);
export const SAMUEL = createPerson('samuel', 'Samuel', 'Samuel Boateng', '+12025550111');

/** In tile order. */
export const HOME_PEOPLE = [ANNA, DAVID, PRIYA, DOCTOR, TOM, MARGARET, LUIS, MEI, GEORGE];

export const ALL_PEOPLE = [...HOME_PEOPLE, ROSA, SAMUEL];
