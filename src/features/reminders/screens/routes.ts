export {};

declare module '../../../shell/routes' {
  interface Routes {
    Reminders: undefined;
  }
}
