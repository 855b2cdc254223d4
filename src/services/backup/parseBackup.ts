import { z } from 'zod/v3';
import { BACKUP_FORMAT_NAME, BACKUP_VERSION, backupSchema, type Backup } from './backupFormat';
import { listIntegrityProblems } from './backupIntegrity';
import type { BackupProblem, ContentProblem, FileProblem } from './BackupProblem';

export type BackupParseResult =
  { isValid: true; backup: Backup } | { isValid: false; problem: BackupProblem };

/** What a UTF-8 decoder substitutes for the bytes of another encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME), version: z.unknown() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function endsInsideObject(json: string): boolean {
  let depth = 0;
  let isInString = false;
  for (const [token] of json.matchAll(/\\.|["{}]/g)) {
    if (token === '"') {
      isInString = !isInString;
    } else if (!isInString && (token === '{' || token === '}')) {
      depth += token === '{' ? 1 : -1;
    }
  }
  return depth > 0;
}

function diagnoseInvalidJson(text: string): FileProblem['code'] {
  if (text === '') {
    return 'empty';
  }
  if (!text.includes(BACKUP_FORMAT_NAME)) {
    return 'not_backup';
  }
  return endsInsideObject(text) ? 'truncated' : 'invalid_syntax';
}

function toContentProblem(issue: z.ZodIssue): ContentProblem {
  const { path } = issue;
  if (issue.code === 'unrecognized_keys') {
    return { code: 'unknown_field', path: [...path, ...issue.keys.slice(0, 1)] };
  }
  if (issue.code === 'invalid_type' && issue.received === 'undefined') {
    return { code: 'missing_field', path };
  }
  const isListTooLong = issue.code === 'too_big' && issue.type === 'array';
  return { code: isListTooLong ? 'too_many_records' : 'invalid_value', path };
}

function rejectFile(problem: BackupProblem): BackupParseResult {
  return { isValid: false, problem };
}

/** Accepts `fileText` only if all of it is valid, and otherwise returns the first problem. */
export function parseBackup(fileText: string): BackupParseResult {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  const json = parseJson(text);
  if (json === undefined) {
    return rejectFile({ code: diagnoseInvalidJson(text) });
  }
  const header = headerSchema.safeParse(json).data;
  if (header === undefined) {
    return rejectFile({ code: 'not_backup' });
  }
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION) {
    return rejectFile({ code: 'newer_version' });
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return rejectFile({ code: 'invalid_encoding' });
  }
  const result = backupSchema.safeParse(json);
  if (!result.success) {
    return rejectFile(toContentProblem(result.error.issues[0]!));
  }
  const [problem] = listIntegrityProblems(result.data);
  return problem === undefined ? { isValid: true, backup: result.data } : rejectFile(problem);
}
