import type { ReactElement } from 'react';
import type { Surface } from '../../phone/Surface';
import { CallScreen, DialerScreen } from './CallScreens';
import { ComposerScreen, ShareSheet } from './ComposerScreens';
import { DatePickerDialog, TimePickerDialog } from './DateTimeDialogs';
import { OpenDocumentScreen, SaveDocumentScreen } from './DocumentScreens';
import { GalleryScreen } from './GalleryScreen';
import { HomeChooserScreen, HomeRoleDialog, PinShortcutDialog } from './HomeRolePrompts';
import { OpenedApp, RecentsScreen, StandardHome } from './LauncherScreens';
import { LockScreen, LockScreenMedicalId, ScreenOff } from './LockScreens';
import { NotificationShade } from './NotificationShade';
import { PermissionDialog } from './PermissionDialog';
import { SettingsScreen } from './SettingsScreen';

export function SurfaceView({ surface }: { surface: Surface }): ReactElement {
  switch (surface.kind) {
    case 'app':
      return <OpenedApp {...surface} />;
    case 'call':
      return <CallScreen />;
    case 'composer':
      return <ComposerScreen {...surface} />;
    case 'datePicker':
      return <DatePickerDialog {...surface} />;
    case 'dialer':
      return <DialerScreen {...surface} />;
    case 'gallery':
      return <GalleryScreen />;
    case 'homeChooser':
      return <HomeChooserScreen />;
    case 'homeRole':
      return <HomeRoleDialog />;
    case 'lockScreen':
      return <LockScreen />;
    case 'medicalId':
      return <LockScreenMedicalId />;
    case 'notificationShade':
      return <NotificationShade />;
    case 'openDocument':
      return <OpenDocumentScreen />;
    case 'permission':
      return <PermissionDialog {...surface} />;
    case 'pinShortcut':
      return <PinShortcutDialog {...surface} />;
    case 'recents':
      return <RecentsScreen />;
    case 'saveDocument':
      return <SaveDocumentScreen {...surface} />;
    case 'screenOff':
      return <ScreenOff />;
    case 'settings':
      return <SettingsScreen {...surface} />;
    case 'share':
      return <ShareSheet {...surface} />;
    case 'standardHome':
      return <StandardHome />;
    case 'timePicker':
      return <TimePickerDialog {...surface} />;
  }
}
