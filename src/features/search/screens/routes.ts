export {};

declare module '../../../shell/routes' {
  interface Routes {
    Search: undefined;
  }
}
