export {};

declare module '../../../shell/routes' {
  interface Routes {
    Notes: undefined;
  }
}
