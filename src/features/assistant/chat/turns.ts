import type { ChatMessage } from '../../../device/inference';
import type { SearchKind } from '../../../storage/search';
import type { FigureQuery } from '../figures';
import type { ProofreadResult } from '../tasks/proofread';

export type NoteTask = 'summarize' | 'grammar' | 'email';

/** The task that the composer's text is sent as. */
export type InputMode = 'ask' | 'followUp' | 'grammar' | 'email';

/** `search` is `ask` without the figure parser. */
export type ChatRequest =
  { task: InputMode | 'search'; text: string } | { task: NoteTask; noteId: string };

export interface Source {
  kind: SearchKind;
  id: string;
  title: string;
}

/** The conversation that a follow-up continues: questions about records, or a summary or email. */
export interface Thread {
  kind: 'records' | 'draft';
  messages: ChatMessage[];
}

export interface TextAnswer {
  kind: 'text';
  text: string;
  modelName: string;
  /** These three are set only once generation has completed. */
  isTruncated?: boolean;
  unsourcedNumbers?: string[];
  thread?: Thread;
}

export interface CorrectionsAnswer extends ProofreadResult {
  kind: 'corrections';
  originalText: string;
  modelName: string;
  /** Null for typed text. */
  noteId: string | null;
  isApplied: boolean;
}

export type Answer =
  | TextAnswer
  | CorrectionsAnswer
  | { kind: 'figure'; query: FigureQuery }
  | { kind: 'unsupportedFigure'; unknownTokens: string[] }
  | { kind: 'noRecords' };

export interface Turn {
  id: number;
  request: ChatRequest;
  status: 'running' | 'done' | 'stopped' | 'failed';
  /** The progress line while running, or the error message after a failure. */
  statusText: string;
  answer: Answer | null;
  /** The records in this turn's prompt. */
  sources: Source[];
  /** `sources`, plus the sources of the earlier turns in the same thread. */
  dependencies: Source[];
}

/** Returns the turn that a follow-up continues. */
export const getLastCompletedTurn = (turns: Turn[]): Turn | undefined =>
  turns.filter(({ status }) => status === 'done').at(-1);

const MAX_TITLE_LENGTH = 80;

/** Returns the start of the first non-blank line of `text`. */
export const toTitle = (text: string): string =>
  Array.from(/\S.*/.exec(text)?.[0] ?? '')
    .slice(0, MAX_TITLE_LENGTH)
    .join('');

const REQUEST_LABELS: Record<NoteTask, string> = {
  summarize: 'Summarize',
  grammar: 'Fix grammar in',
  email: 'Draft an email from',
};

export function getRequestLabel({ request, sources: [note] }: Turn): string {
  if ('text' in request) return request.text;
  return `${REQUEST_LABELS[request.task]} ${note ? `“${note.title}”` : 'the note'}`;
}

const ANSWER_TITLES: Record<NoteTask, string> = {
  summarize: 'Summary',
  grammar: 'Corrected text',
  email: 'Email draft',
};

/** Returns the title that "Save as note" gives the turn's answer. */
export function getAnswerTitle({ request, sources: [note] }: Turn): string {
  if ('noteId' in request) return `${ANSWER_TITLES[request.task]}: ${note?.title ?? ''}`;
  if (request.task === 'grammar' || request.task === 'email') return ANSWER_TITLES[request.task];
  return toTitle(request.text);
}
