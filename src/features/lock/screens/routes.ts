export {};

declare module '../../../shell/routes' {
  interface Routes {
    IntruderLog: undefined;
    Protection: undefined;
    Restore: undefined;
  }
}
