import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { SosEventScreen } from './SosEventScreen';
import { SosHistoryScreen } from './SosHistoryScreen';
import { SosRecipientPickerScreen } from './SosRecipientPickerScreen';
import { SosRecipientScreen } from './SosRecipientScreen';
import { SosSettingsScreen } from './SosSettingsScreen';
import { SosStatusScreen } from './SosStatusScreen';
import { SosTemplateScreen } from './SosTemplateScreen';

export type SosRouteParams = {
  SosStatus: undefined;
  SosSettings: undefined;
  SosRecipientPicker: undefined;
  SosRecipient: { recipientId: string };
  SosTemplate: undefined;
  SosHistory: undefined;
  SosEvent: { eventId: string };
};

export const sosRoutes: RouteDefinitions<SosRouteParams> = {
  SosStatus: { access: 'public', getComponent: () => SosStatusScreen },
  SosSettings: { access: 'setup', getComponent: () => SosSettingsScreen },
  SosRecipientPicker: { access: 'setup', getComponent: () => SosRecipientPickerScreen },
  SosRecipient: { access: 'setup', getComponent: () => SosRecipientScreen },
  SosTemplate: { access: 'setup', getComponent: () => SosTemplateScreen },
  SosHistory: { access: 'setup', getComponent: () => SosHistoryScreen },
  SosEvent: { access: 'setup', getComponent: () => SosEventScreen },
};
