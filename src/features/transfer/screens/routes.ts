export {};

declare module '../../../shell/routes' {
  interface Routes {
    Transfer: undefined;
  }
}
