export const MAX_BACKUP_MEGABYTES = 20;

/** Decimal, as Android's file picker shows sizes. */
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Bounds the validation time of the lists that have no limit of their own. */
export const MAX_BACKUP_LIST_LENGTH = 1000;
