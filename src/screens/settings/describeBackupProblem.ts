import type { TFunction } from 'i18next';
import { MAX_BACKUP_MEGABYTES } from '../../constants/backup';
import type { BackupProblem } from '../../services/backup/BackupProblem';

/** An unknown key comes from the file, and can have any length. */
const MAX_KEY_LENGTH = 48;

export function describeBackupProblem(t: TFunction, problem: BackupProblem): string {
  if (!('path' in problem)) {
    return t(`backup.problems.${problem.code}`, { megabytes: MAX_BACKUP_MEGABYTES });
  }
  const segments = problem.path.map(segment =>
    typeof segment === 'number'
      ? t('backup.entryNumber', { number: segment + 1 })
      : segment.slice(0, MAX_KEY_LENGTH),
  );
  return t(`backup.problems.${problem.code}`, { path: segments.join(' / ') });
}
