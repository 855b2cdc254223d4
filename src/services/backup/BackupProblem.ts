export interface FileProblem {
  code:
    | 'unreadable'
    | 'too_large'
    | 'empty'
    | 'not_backup'
    | 'truncated'
    | 'invalid_syntax'
    | 'invalid_encoding'
    | 'newer_version';
}

export interface ContentProblem {
  code:
    | 'invalid_value'
    | 'missing_field'
    | 'unknown_field'
    | 'too_many_records'
    | 'duplicate_record'
    | 'missing_contact'
    | 'phone_mismatch'
    | 'missing_photo'
    | 'invalid_photo';
  /** Keys and zero-based indexes from the root of the file. */
  path: (string | number)[];
}

export type BackupProblem = FileProblem | ContentProblem;
