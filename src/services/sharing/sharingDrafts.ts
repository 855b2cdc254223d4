import {
  DEFAULT_SCHEDULE_INTERVAL_MINUTES,
  DEFAULT_SCHEDULE_WINDOW,
} from '../../constants/sharing';
import type { AutoShare, LowBatteryAlert } from '../../storage/records/sharing';
import type { StoredData } from '../../storage/tables';
import { createId } from '../../utils/ids';
import type { ValidationResult } from '../../utils/validation';
import { findTextableContacts } from './sharingConfig';

export type ScheduleDraft = Omit<AutoShare, 'lastSentAt'>;

/** A recipient whose contact is missing has no tile, so the editor could never deselect it. */
function retainTextableIds(data: StoredData, contactIds: string[]): string[] {
  return findTextableContacts(data, contactIds).map(({ id }) => id);
}

/** Returns a new schedule if no stored one has `scheduleId`. */
export function createScheduleDraft(data: StoredData, scheduleId?: string): ScheduleDraft {
  const schedule = data.autoShares.find(({ id }) => id === scheduleId);
  if (schedule !== undefined) {
    return { ...schedule, contactIds: retainTextableIds(data, schedule.contactIds) };
  }
  return {
    id: createId(),
    contactIds: [],
    intervalMinutes: DEFAULT_SCHEDULE_INTERVAL_MINUTES,
    ...DEFAULT_SCHEDULE_WINDOW,
    enabled: true,
  };
}

export function createLowBatteryDraft(data: StoredData): LowBatteryAlert {
  const { enabled, contactIds } = data.lowBatteryAlert;
  return { enabled, contactIds: retainTextableIds(data, contactIds) };
}

type RecipientValidation<Draft> = ValidationResult<Draft, { contactIds: 'empty' }>;

export function validateScheduleDraft(draft: ScheduleDraft): RecipientValidation<ScheduleDraft> {
  return draft.contactIds.length === 0
    ? { isValid: false, errors: { contactIds: 'empty' } }
    : { isValid: true, values: draft };
}

export function validateLowBatteryDraft(
  draft: LowBatteryAlert,
): RecipientValidation<LowBatteryAlert> {
  return draft.enabled && draft.contactIds.length === 0
    ? { isValid: false, errors: { contactIds: 'empty' } }
    : { isValid: true, values: draft };
}
