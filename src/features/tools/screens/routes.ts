declare module '../../../shell/routes' {
  interface Routes {
    Tools: undefined;
    Scanner: undefined;
    ScanCamera: undefined;
    ScanPage: { id: string };
    ScanCrop: { id: string };
    ScanSave: undefined;
    Qr: undefined;
    Translate: undefined;
    LanguagePacks: undefined;
  }
}
