import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A backup in format 1. Every later version must restore it, so it is never regenerated. */
export const BACKUP_FIXTURE_TEXT = readFileSync(
  join(__dirname, '../fixtures/backup-format-1.json'),
  'utf8',
);
