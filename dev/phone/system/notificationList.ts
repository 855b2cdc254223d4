import type { NotificationContent } from '../../../src/device/Notifications';
import type { PhoneState } from '../PhoneState';
import type { ForegroundJob } from '../RuntimeState';

/** The service's notification names the first of these that is running. */
const JOB_KINDS_BY_PRIORITY: ForegroundJob['kind'][] = ['sos', 'location', 'wake'];

export interface PostedNotification extends NotificationContent {
  channel: 'service' | 'sharing' | 'medicalId';
}

/** The notifications that the user can see. */
export function listNotifications(state: PhoneState, jobs: ForegroundJob[]): PostedNotification[] {
  const { permissions, notificationLabels, sharingNotice, lockScreenMedicalId } = state;
  const notifications: PostedNotification[] = [];
  const jobKind = JOB_KINDS_BY_PRIORITY.find(kind => jobs.some(job => job.kind === kind));
  if (jobKind !== undefined && notificationLabels !== null) {
    const title = notificationLabels[`${jobKind}JobTitle`];
    notifications.push({ channel: 'service', title, body: '' });
  }
  if (sharingNotice !== null) {
    notifications.push({ channel: 'sharing', ...sharingNotice });
  }
  if (lockScreenMedicalId !== null && !state.isMedicalIdChannelBlocked) {
    notifications.push({ channel: 'medicalId', ...lockScreenMedicalId.notification });
  }
  return permissions.notifications ? notifications : [];
}
