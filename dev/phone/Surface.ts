import type { PermissionName } from '../../src/device/Permissions';
import type { SystemSettingsPage } from '../../src/device/SystemControl';

/** A system screen or dialog whose result the app waits for. */
export type Prompt =
  | { kind: 'permission'; permission: PermissionName }
  | { kind: 'homeRole' }
  | { kind: 'homeChooser' }
  | { kind: 'pinShortcut'; label: string }
  | { kind: 'settings'; page: SystemSettingsPage }
  | { kind: 'share'; title: string; text: string }
  | { kind: 'gallery' }
  | { kind: 'saveDocument'; fileName: string; text: string }
  | { kind: 'openDocument' }
  | { kind: 'datePicker'; initialDate: string; maxDate: string }
  | { kind: 'timePicker'; initialTime: string; is24HourClock: boolean };

interface PromptResults {
  permission: 'allow' | 'approximate' | 'deny';
  homeRole: boolean;
  /** Whether the app is chosen, rather than the standard launcher. */
  homeChooser: boolean;
  pinShortcut: boolean;
  settings: null;
  share: null;
  /** The image's URI. */
  gallery: string;
  saveDocument: boolean;
  /** The file's contents. */
  openDocument: string;
  datePicker: string;
  timePicker: string;
}

export type PromptKind = Prompt['kind'];

/** `null` dismisses the prompt, as the Back key does. */
export type PromptAnswer<Kind extends PromptKind> = PromptResults[Kind] | null;

export type SurfaceOf<Kind extends Surface['kind']> = Extract<Surface, { kind: Kind }>;

/** Anything that Android shows in front of the app. */
export type Surface =
  | Prompt
  | { kind: 'standardHome' | 'recents' | 'notificationShade' }
  | { kind: 'screenOff' | 'lockScreen' | 'medicalId' | 'call' }
  | { kind: 'app'; packageName: string; activityName: string; label: string }
  | { kind: 'dialer'; number: string }
  | { kind: 'composer'; channel: 'sms' | 'email'; to: string };
