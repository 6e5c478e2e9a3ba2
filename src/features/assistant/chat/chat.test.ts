import { expect, test } from 'vitest';
import {
  BLOCK_UNTIL_STOP,
  PARTIAL_REPLY,
  setUpChat,
  waitUntil,
} from '../../../../test/support/assistant';
import { filesHolding, MARKER } from '../../../../test/support/disk';

async function setUpStreamingReply() {
  const fixture = await setUpChat(() => BLOCK_UNTIL_STOP);
  const pendingTurn = fixture.sendRequest({ task: 'email', text: MARKER });
  await waitUntil(() =>
    expect(fixture.getTurns()).toMatchObject([
      { status: 'running', answer: { text: PARTIAL_REPLY } },
    ]),
  );
  return { ...fixture, pendingTurn };
}

test('Stop ends generation and keeps the partial reply', async () => {
  const { chat, pendingTurn } = await setUpStreamingReply();
  chat.stopTurn();
  expect(await pendingTurn).toMatchObject({ status: 'stopped', answer: { text: PARTIAL_REPLY } });
});

test('a lock ends generation, clears the chat and closes the model', async () => {
  const { session, chat, calls, pendingTurn } = await setUpStreamingReply();
  chat.state.setState({ inputText: MARKER });
  await Promise.all([session.close(), pendingTurn]);
  expect(chat.state.getState()).toMatchObject({ turns: [], inputText: '' });
  expect(calls.closeCount).toBe(1);
});

test('neither a request nor its reply is written to disk', async () => {
  const { phone, sendRequest } = await setUpChat(() => MARKER);
  expect((await sendRequest({ task: 'email', text: MARKER })).answer.text).toBe(MARKER);
  expect(filesHolding(phone.dataFolder)).toEqual([]);
});

test('after a generation failure, Try again reloads the model and replaces the turn', async () => {
  let attemptCount = 0;
  const { chat, calls, sendRequest, getTurns } = await setUpChat(() => {
    if (++attemptCount === 1) throw new Error('llama_decode failed');
    return 'Done.';
  });
  const failedTurn = await sendRequest({ task: 'email', text: 'Thank Omar' });
  expect(failedTurn.statusText).toMatch(/stopped unexpectedly/);

  await chat.replaceTurn(failedTurn.id, failedTurn.request);
  expect(getTurns()).toMatchObject([{ status: 'done' }]);
  expect(calls).toMatchObject({ loadCount: 2, closeCount: 1 });
});

test('the input switches to Follow up after a draft', async () => {
  const { chat, sendRequest } = await setUpChat();
  await sendRequest({ task: 'email', text: 'Thank Omar' });
  expect(chat.state.getState().inputMode).toBe('followUp');
});

test('New chat keeps the text that is being typed', async () => {
  const { chat, pendingTurn } = await setUpStreamingReply();
  chat.state.setState({ inputText: 'Thank Omar' });
  chat.startNewChat();
  await pendingTurn;
  expect(chat.state.getState()).toMatchObject({ turns: [], inputText: 'Thank Omar' });
});
