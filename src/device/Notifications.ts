/** Translated strings that Kotlin needs before JS has started. */
export interface NotificationLabels {
  serviceChannel: string;
  sharingChannel: string;
  medicalIdChannel: string;
  sosJobTitle: string;
  locationJobTitle: string;
  /** Shown while a wake event or an incoming SMS is being handled. */
  wakeJobTitle: string;
}

export interface NotificationContent {
  title: string;
  body: string;
}

export interface LockScreenMedicalId {
  /** Visible on the lock screen, so it must contain no medical data. */
  notification: NotificationContent;
  title: string;
  sections: { heading: string; text: string }[];
  closeLabel: string;
}

/** Kotlin persists each value, and reposts notifications after dismissal, boot and update. */
export interface Notifications {
  setLabels(labels: NotificationLabels): void;
  /** `null` removes the notice. */
  setSharingNotice(content: NotificationContent | null): void;
  /** `null` removes the notification and erases the native copy of the text. */
  setLockScreenMedicalId(content: LockScreenMedicalId | null): void;
}
