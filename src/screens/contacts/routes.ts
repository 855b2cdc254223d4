import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { ContactActionScreen } from './ContactActionScreen';
import { ContactEditorScreen } from './ContactEditorScreen';
import { ContactListScreen } from './ContactListScreen';

export type ContactRouteParams = {
  ContactAction: { contactId: string };
  ContactEditor: { contactId?: string; tilePosition?: number; isSosRecipient?: boolean };
  ContactList: undefined;
};

export const contactRoutes: RouteDefinitions<ContactRouteParams> = {
  ContactAction: { access: 'public', getComponent: () => ContactActionScreen },
  ContactEditor: { access: 'setup', getComponent: () => ContactEditorScreen },
  ContactList: { access: 'setup', getComponent: () => ContactListScreen },
};
