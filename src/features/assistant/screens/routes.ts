export type NoteTask = 'summarize' | 'grammar' | 'email';

declare module '../../../shell/routes' {
  interface Routes {
    Assistant: { task: NoteTask; noteId: string } | undefined;
  }
}
