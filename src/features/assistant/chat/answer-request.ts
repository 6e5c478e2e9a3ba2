import { failure } from '../../../base/failure';
import type { Locale } from '../../../device/system';
import { retrieve } from '../../../storage/search';
import type { Space } from '../../../storage/space';
import { readNoteText } from '../../notes';
import { assistantFailure } from '../failures';
import { parseFigureQuestion } from '../figures';
import type { Model } from '../model/model';
import { draftEmail, draftEmailFromNote } from '../tasks/email';
import { getLanguageName } from '../tasks/prompt';
import { proofreadText } from '../tasks/proofread';
import { answerQuestion, MAX_RECORDS } from '../tasks/question';
import { streamFollowUp, type TaskContext, type TaskReply } from '../tasks/reply';
import { summarizeNote } from '../tasks/summary';
import {
  toTitle,
  type Answer,
  type ChatRequest,
  type NoteTask,
  type Source,
  type Thread,
  type Turn,
} from './turns';

interface TurnContext {
  space: Space;
  model: Model;
  locale: Locale;
  signal: AbortSignal;
  previousTurn: Turn | undefined;
  onUpdate: (fields: Partial<Turn>) => void;
}

/** English references to the previous answer. In other languages the owner picks Follow up. */
const FOLLOW_UP_PATTERNS = [
  /^(and|also|what about|how about)\b/i,
  /^(who|what|when|where|why|how)\W*$/i,
  /\b(he|she|it|they|him|her|them|his|its|their)\b/i,
  /\b(that|those|there|then|else|more)\W*$/i,
];

const QUESTION_START = /^(how|what|when|which|did|has|have|was)\b/i;

const getThread = (turn: Turn | undefined) =>
  turn?.answer?.kind === 'text' ? turn.answer.thread : undefined;

function runModelTask(
  { model, locale, signal, onUpdate }: TurnContext,
  task: (taskContext: TaskContext) => Promise<Answer>,
) {
  onUpdate({ statusText: 'Starting the model' });
  return model.run(signal, (generator) => {
    const { modelName } = generator;
    onUpdate({ statusText: 'Reading' });
    return task({
      generator,
      language: getLanguageName(locale),
      onProgress: (statusText) => onUpdate({ statusText }),
      onText: (text) => onUpdate({ answer: { kind: 'text', text, modelName } }),
    });
  });
}

const runTextTask = (
  context: TurnContext,
  threadKind: Thread['kind'],
  task: (taskContext: TaskContext) => Promise<TaskReply>,
) =>
  runModelTask(context, async (taskContext) => {
    const { messages, ...reply } = await task(taskContext);
    if (!reply.text) throw assistantFailure('noReply');
    const { modelName } = taskContext.generator;
    return { kind: 'text', ...reply, modelName, thread: { kind: threadKind, messages } };
  });

const runProofreadTask = (context: TurnContext, originalText: string, noteId: string | null) =>
  runModelTask(context, async (taskContext) => ({
    kind: 'corrections',
    ...(await proofreadText(taskContext, originalText)),
    originalText,
    modelName: taskContext.generator.modelName,
    noteId,
    isApplied: false,
  }));

async function runNoteTask(context: TurnContext, task: NoteTask, noteId: string) {
  const note = await readNoteText(context.space, noteId);
  if (!note) throw failure('gone');
  if (!note.text.trim()) throw assistantFailure('emptyNote');
  const fullText = `${note.title}\n\n${note.text}`.trim();
  const sources: Source[] = [{ kind: 'note', id: noteId, title: toTitle(fullText) }];
  context.onUpdate({ sources, dependencies: sources });
  if (task === 'grammar') return runProofreadTask(context, note.text, noteId);
  const streamReply = task === 'email' ? draftEmailFromNote : summarizeNote;
  return runTextTask(context, 'draft', (taskContext) => streamReply(taskContext, fullText));
}

/** `parentTurn` is the turn that `question` follows up, if any. */
async function answerFromRecords(
  context: TurnContext,
  question: string,
  parentTurn?: Turn,
): Promise<Answer> {
  const history = getThread(parentTurn)?.messages ?? [];
  const earlierQuestions = history.flatMap(({ role, content }) => (role === 'user' ? content : []));
  const searchText = [question, ...earlierQuestions].join('\n');
  const records = await retrieve(context.space.db, searchText, MAX_RECORDS);
  if (records.length === 0) return { kind: 'noRecords' };

  const sources = records.map(({ kind, id, title, passage }) => ({
    kind,
    id,
    title: toTitle(`${title}\n${passage}`),
  }));
  context.onUpdate({ sources, dependencies: [...sources, ...(parentTurn?.dependencies ?? [])] });
  return runTextTask(context, 'records', (taskContext) =>
    answerQuestion(taskContext, question, records, history),
  );
}

/** Returns null if `text` should be answered by the model instead. */
async function answerWithFigure(
  { space, locale, previousTurn }: TurnContext,
  text: string,
): Promise<Answer | null> {
  const previousAnswer = previousTurn?.answer;
  const previousQuery = previousAnswer?.kind === 'figure' ? previousAnswer.query : undefined;
  const result = await parseFigureQuestion(space, locale, text, previousQuery);
  if (!result) return null;
  return result.query
    ? { kind: 'figure', query: result.query }
    : { kind: 'unsupportedFigure', unknownTokens: result.unknownTokens };
}

async function answerMessage(context: TurnContext, text: string, isFollowUp: boolean) {
  const { previousTurn } = context;
  const thread = getThread(previousTurn);

  if (isFollowUp && previousTurn && thread?.kind === 'draft') {
    // "Mention the expenses" revises the draft, and "How much did they pay?" asks about its note.
    const answer = QUESTION_START.test(text) ? await answerWithFigure(context, text) : null;
    if (answer?.kind === 'figure') return answer;
    context.onUpdate({ dependencies: previousTurn.dependencies });
    return runTextTask(context, 'draft', (taskContext) =>
      streamFollowUp(taskContext, thread.messages, text),
    );
  }

  const figureAnswer = await answerWithFigure(context, text);
  if (figureAnswer) return figureAnswer;
  const refersBack = isFollowUp || FOLLOW_UP_PATTERNS.some((pattern) => pattern.test(text));
  const parentTurn = thread?.kind === 'records' && refersBack ? previousTurn : undefined;
  return answerFromRecords(context, text, parentTurn);
}

/** Only `request` selects the task. Model output is displayed and never interpreted. */
export function answerRequest(context: TurnContext, request: ChatRequest): Promise<Answer> {
  if ('noteId' in request) return runNoteTask(context, request.task, request.noteId);
  const { task, text } = request;
  switch (task) {
    case 'grammar':
      return runProofreadTask(context, text, null);
    case 'email':
      return runTextTask(context, 'draft', (taskContext) => draftEmail(taskContext, text));
    case 'search':
      return answerFromRecords(context, text);
    case 'ask':
    case 'followUp':
      return answerMessage(context, text, task === 'followUp');
  }
}
