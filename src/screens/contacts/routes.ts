export type ContactRouteParams = {
  ContactAction: { contactId: string };
  ContactEditor: { contactId?: string; tilePosition?: number; isSosRecipient?: boolean };
  ContactList: undefined;
};

export const contactRoutes = {};
