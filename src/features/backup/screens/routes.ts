export type BackupRoute = 'Backup' | 'Restore';

declare module '../../../shell/routes' {
  interface Routes {
    Backup: undefined;
    Restore: undefined;
  }
}
