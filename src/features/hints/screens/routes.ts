export {};

declare module '../../../shell/routes' {
  interface Routes {
    Hints: undefined;
    Generator: undefined;
  }
}
