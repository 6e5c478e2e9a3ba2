import { createStore } from 'zustand/vanilla';
import { sentenceFor, wasStopped } from '../../../base/failure';
import type { Locale } from '../../../device/system';
import type { Session } from '../../../session/session';
import { findUnindexedIds } from '../../../storage/search/unindexed';
import { correctNote, type Correction } from '../../notes';
import type { Model } from '../model/model';
import { answerRequest } from './answer-request';
import {
  getLastCompletedTurn,
  type Answer,
  type ChatRequest,
  type InputMode,
  type Turn,
} from './turns';

interface ChatState {
  turns: Turn[];
  inputMode: InputMode;
  inputText: string;
}

const INITIAL_STATE: ChatState = { turns: [], inputMode: 'ask', inputText: '' };

function getNextInputMode(answer: Answer): InputMode {
  if (answer.kind === 'corrections' && !answer.noteId) return 'grammar';
  return answer.kind === 'text' && answer.thread?.kind === 'draft' ? 'followUp' : 'ask';
}

/** One session's conversation. It is held in memory only, and a lock clears it. */
export function createChat({ space, beforeClose }: Session, model: Model, locale: Locale) {
  const state = createStore(() => INITIAL_STATE);
  let controller = new AbortController();
  let lastTurnId = 0;

  const getTurns = () => state.getState().turns;
  const setTurns = (turns: Turn[]) => state.setState({ turns });
  const updateTurn = (id: number, fields: Partial<Turn>) =>
    setTurns(getTurns().map((turn) => (turn.id === id ? { ...turn, ...fields } : turn)));

  function stopTurn() {
    controller.abort();
    const runningTurn = getTurns().find(({ status }) => status === 'running');
    if (runningTurn) updateTurn(runningTurn.id, { status: 'stopped' });
  }

  function clearChat() {
    controller.abort();
    state.setState(INITIAL_STATE);
  }

  /** Resolves when the turn has completed, failed or been stopped. */
  async function sendRequest(request: ChatRequest): Promise<void> {
    stopTurn();
    controller = new AbortController();
    const { signal } = controller;
    const { turns, inputMode } = state.getState();
    const turn: Turn = {
      id: ++lastTurnId,
      request,
      status: 'running',
      statusText: 'Looking',
      answer: null,
      sources: [],
      dependencies: [],
    };
    setTurns([...turns, turn]);

    function onUpdate(fields: Partial<Turn>) {
      if (!signal.aborted) updateTurn(turn.id, fields);
    }

    try {
      const previousTurn = getLastCompletedTurn(turns);
      const context = { space, model, locale, signal, previousTurn, onUpdate };
      const answer = await answerRequest(context, request);
      onUpdate({ status: 'done', answer });
      const hasOwnerChangedMode = state.getState().inputMode !== inputMode;
      if (!signal.aborted && !hasOwnerChangedMode)
        state.setState({ inputMode: getNextInputMode(answer) });
    } catch (error) {
      const status = wasStopped(error) ? 'stopped' : 'failed';
      onUpdate({ status, statusText: sentenceFor(error) });
    }
  }

  /** Removes every turn that depends on a record that is now hidden, trashed or deleted. */
  async function removeStaleTurns() {
    const dependencies = getTurns().flatMap((turn) => turn.dependencies);
    const unindexedIds = await findUnindexedIds(space.db, dependencies);
    if (unindexedIds.size === 0) return;
    const isStale = (turn: Turn) => turn.dependencies.some(({ id }) => unindexedIds.has(id));
    if (getTurns().some((turn) => turn.status === 'running' && isStale(turn))) stopTurn();
    setTurns(getTurns().filter((turn) => !isStale(turn)));
    if (state.getState().inputMode === 'followUp') state.setState({ inputMode: 'ask' });
  }

  space.onWrite(() => void removeStaleTurns().catch(clearChat));
  beforeClose(clearChat);

  return {
    state,
    sendRequest,
    stopTurn,
    /** Removes every turn, and keeps the text that is being typed. */
    startNewChat() {
      controller.abort();
      state.setState({ turns: [], inputMode: 'ask' });
    },
    /** Removes turn `id` and sends `request` as the newest turn. */
    replaceTurn(id: number, request: ChatRequest): Promise<void> {
      stopTurn();
      setTurns(getTurns().filter((turn) => turn.id !== id));
      return sendRequest(request);
    },
    /** Writes the accepted `corrections` into the turn's note. */
    async acceptCorrections({ id, answer }: Turn, corrections: Correction[]): Promise<void> {
      if (answer?.kind !== 'corrections' || !answer.noteId) return;
      await correctNote(space, answer.noteId, answer.originalText, corrections);
      updateTurn(id, { answer: { ...answer, corrections, isApplied: true } });
    },
  };
}
