export {};

declare module '../../../shell/routes' {
  interface Routes {
    Contacts: undefined;
    /** Without `id`, creates a contact, with `groupId` preselected. */
    EditContact: { id?: string; groupId?: string };
    ContactGroups: undefined;
  }
}
