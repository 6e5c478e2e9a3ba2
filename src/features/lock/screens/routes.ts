export {};

declare module '../../../shell/routes' {
  interface Routes {
    IntruderLog: undefined;
    Restore: undefined;
  }
}
