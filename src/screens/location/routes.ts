import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { KeywordEditorScreen } from './KeywordEditorScreen';
import { LocationLogScreen } from './LocationLogScreen';
import { LocationSettingsScreen } from './LocationSettingsScreen';
import { LowBatteryEditorScreen } from './LowBatteryEditorScreen';
import { NewRecipientScreen } from './NewRecipientScreen';
import { RequestTestScreen } from './RequestTestScreen';
import { ScheduleEditorScreen } from './ScheduleEditorScreen';
import { ScheduleListScreen } from './ScheduleListScreen';
import { SendLocationNumberScreen } from './SendLocationNumberScreen';
import { SendLocationPreviewScreen } from './SendLocationPreviewScreen';
import { SendLocationScreen } from './SendLocationScreen';
import { SharingStatusScreen } from './SharingStatusScreen';
import { TrustedRequesterListScreen } from './TrustedRequesterListScreen';
import { TrustedRequesterPickerScreen } from './TrustedRequesterPickerScreen';

/** `NewRecipient` returns its result in the params of the route that opened it. */
export type NewRecipientResult = { newContactId?: string };

export type RecipientRouteParams = {
  TrustedRequesterPicker: NewRecipientResult | undefined;
  ScheduleEditor: (NewRecipientResult & { scheduleId?: string }) | undefined;
  LowBatteryEditor: NewRecipientResult | undefined;
};

export type LocationRouteParams = RecipientRouteParams & {
  SendLocation: undefined;
  SendLocationNumber: undefined;
  SendLocationPreview: { phone: string; contactId?: string };
  SharingStatus: undefined;
  LocationSettings: undefined;
  TrustedRequesterList: undefined;
  RequestTest: { requesterId: string };
  KeywordEditor: undefined;
  ScheduleList: undefined;
  NewRecipient: { returnRouteName: keyof RecipientRouteParams };
  LocationLog: undefined;
};

export const locationRoutes: RouteDefinitions<LocationRouteParams> = {
  SendLocation: { access: 'public', getComponent: () => SendLocationScreen },
  SendLocationNumber: { access: 'public', getComponent: () => SendLocationNumberScreen },
  SendLocationPreview: { access: 'public', getComponent: () => SendLocationPreviewScreen },
  SharingStatus: { access: 'public', getComponent: () => SharingStatusScreen },
  LocationSettings: { access: 'setup', getComponent: () => LocationSettingsScreen },
  TrustedRequesterList: { access: 'setup', getComponent: () => TrustedRequesterListScreen },
  TrustedRequesterPicker: { access: 'setup', getComponent: () => TrustedRequesterPickerScreen },
  RequestTest: { access: 'setup', getComponent: () => RequestTestScreen },
  KeywordEditor: { access: 'setup', getComponent: () => KeywordEditorScreen },
  ScheduleList: { access: 'setup', getComponent: () => ScheduleListScreen },
  ScheduleEditor: { access: 'setup', getComponent: () => ScheduleEditorScreen },
  LowBatteryEditor: { access: 'setup', getComponent: () => LowBatteryEditorScreen },
  NewRecipient: { access: 'setup', getComponent: () => NewRecipientScreen },
  LocationLog: { access: 'setup', getComponent: () => LocationLogScreen },
};
