import { describe, expect, test } from 'vitest';
import { suggestTranslations } from '..';
import { setUpChat } from '../../../../test/support/assistant';
import { readNoteText } from '../../notes';

describe('Summarize note', () => {
  test.each([
    ['English', 'The harbour board met again. '],
    ['Chinese', '港口委员会再次开会𠮷'],
  ])('every part of a long %s note reaches the summary', async (_language, filler) => {
    const facts = Array.from({ length: 40 }, (_, index) => `F${index}x`);
    const repeatFacts = (prompt) =>
      `${prompt.match(/F\d+x/g)?.join(' ')} ${'and so on '.repeat(40)}`;
    const { createNote, sendRequest, calls } = await setUpChat(repeatFacts);
    const text = facts.map((fact) => `${filler.repeat(30)} ${fact} `).join('');

    const { answer } = await sendRequest({
      task: 'summarize',
      noteId: await createNote('Harbour', text),
    });
    expect(answer.text.match(/F\d+x/g)).toEqual(facts);
    expect(calls.prompts.length).toBeGreaterThan(10);
  });

  test('fails instead of omitting a part that the model returns nothing for', async () => {
    const { createNote, sendRequest } = await setUpChat((prompt) =>
      prompt.includes('Closing') ? '' : 'Done.',
    );
    const noteId = await createNote('Minutes', `${'The board met. '.repeat(600)} Closing.`);
    expect(await sendRequest({ task: 'summarize', noteId })).toMatchObject({ status: 'failed' });
  });

  test('rejects an empty note without loading the model', async () => {
    const { createNote, sendRequest, calls } = await setUpChat();
    const turn = await sendRequest({ task: 'summarize', noteId: await createNote('Title', ' ') });
    expect(turn).toMatchObject({ status: 'failed', statusText: 'This note has no text.' });
    expect(calls.loadCount).toBe(0);
  });

  test('flags a number that the note does not contain', async () => {
    const { createNote, sendRequest } = await setUpChat(() => '14 invoices worth 42 million.');
    const noteId = await createNote('Port', '14 invoices, 4.2 million');
    expect((await sendRequest({ task: 'summarize', noteId })).answer.unsourcedNumbers).toEqual([
      '42',
    ]);
  });
});

describe('Draft email', () => {
  test('follow-ups keep the request and the latest draft after the history outgrows the window', async () => {
    let draftCount = 0;
    const { sendRequest, calls } = await setUpChat(
      () => `Draft ${++draftCount}. ${'Words. '.repeat(90)}`,
    );
    await sendRequest({ task: 'email', text: 'Ask Omar for the files' });
    for (let draftNumber = 1; draftNumber < 8; draftNumber++) {
      await sendRequest({ task: 'followUp', text: 'Mention the expenses' });
      expect(calls.prompts.at(-1)).toMatch(new RegExp(`Ask Omar[^]*Draft ${draftNumber}`));
    }
    expect(calls.prompts.at(-1)).not.toContain('Draft 1');
  });

  test('rejects a request that exceeds the window', async () => {
    const { sendRequest, calls } = await setUpChat();
    const turn = await sendRequest({ task: 'email', text: 'word '.repeat(2000) });
    expect(turn.statusText).toMatch(/more than the model can read/);
    expect(calls.prompts).toEqual([]);
  });

  test('strips Markdown and a reasoning block from the reply', async () => {
    const { sendRequest } = await setUpChat(() => '<think>Hmm.</think>\n**Subject:** Files\n- one');
    const { answer } = await sendRequest({ task: 'email', text: 'Ask for the files' });
    expect(answer.text).toBe('Subject: Files\n• one');
  });
});

describe('Fix grammar', () => {
  const REPLIES = {
    'What is the capital of Peru?': 'Lima, which lies on the coast.',
    'We meets at teh dock': 'We meet at the dock',
  };
  const NOTE_TEXT = Object.keys(REPLIES).join('\n\n  ');

  async function setUpProofreadNote() {
    const fixture = await setUpChat((line) => REPLIES[line]);
    const noteId = await fixture.createNote('Plan', NOTE_TEXT);
    const turn = await fixture.sendRequest({ task: 'grammar', noteId });
    const readText = async () => (await readNoteText(fixture.space, noteId)).text;
    return { ...fixture, turn, readText };
  }

  test('changes the note only where the owner accepts', async () => {
    const { chat, turn, readText } = await setUpProofreadNote();
    expect(turn.answer.corrections).toMatchObject([
      { replacement: 'meet' },
      { replacement: 'the' },
    ]);
    expect(await readText()).toBe(NOTE_TEXT);
    await chat.acceptCorrections(turn, turn.answer.corrections.slice(1));
    expect(await readText()).toBe(NOTE_TEXT.replace('teh', 'the'));
  });

  test('rejects corrections for a note that has changed since', async () => {
    const { chat, turn, readText } = await setUpProofreadNote();
    await chat.acceptCorrections(turn, turn.answer.corrections.slice(0, 1));
    await expect(chat.acceptCorrections(turn, turn.answer.corrections)).rejects.toThrow(/changed/);
    expect(await readText()).toBe(NOTE_TEXT.replace('meets', 'meet'));
  });

  test('counts a line that the model answers instead of correcting as unchecked', async () => {
    const { turn } = await setUpProofreadNote();
    expect(turn.answer.uncheckedCount).toBe(1);
  });

  test('constrains each reply with a grammar', async () => {
    const { calls } = await setUpProofreadNote();
    expect(calls.grammars).toEqual(Array(2).fill(expect.stringMatching(/^root ::=/)));
  });
});

test('summaries, emails and answers are requested in the phone’s language', async () => {
  const { createNote, sendRequest, askQuestion, calls } = await setUpChat(undefined, {
    localeTag: 'fr-FR',
  });
  const noteId = await createNote('Ferry', 'Le ferry part à midi.');
  await sendRequest({ task: 'summarize', noteId });
  await sendRequest({ task: 'email', noteId });
  await askQuestion('Quand part le ferry ?');
  expect(calls.prompts).toEqual(Array(3).fill(expect.stringContaining('in French')));
});

test('suggestTranslations omits the known translation and duplicates', async () => {
  const replies = ['"Good day."', 'hello!', 'Good day'];
  const { model } = await setUpChat(() => replies.shift());
  const original = { text: 'Bonjour', translation: 'Hello', from: 'French', to: 'English' };
  expect(await suggestTranslations(model, original, new AbortController().signal)).toEqual([
    'Good day.',
  ]);
});
