export const BLOOD_TYPES = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-', 'unknown'] as const;

/** Applies to each single-line field and list item. */
export const MAX_MEDICAL_LINE_LENGTH = 200;

/** Applies to each of allergies, conditions and medications. */
export const MAX_MEDICAL_LIST_LENGTH = 100;

export const MAX_AGE_YEARS = 120;
