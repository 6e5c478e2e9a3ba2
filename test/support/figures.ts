import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll } from 'vitest';
import { createNodePhone } from '../../dev/stand-ins/node/phone';
import { parseFigureQuestion, runFigureQuery } from '../../src/features/assistant/figures';
import { seedHousehold } from './household';
import { PIN } from './phone';

/** Seeds one household for the enclosing suite. Its tests must not write to it. */
export function setUpHousehold({ localeTag, seedMore } = {}) {
  let space;
  let locale;
  beforeAll(async () => {
    const directory = mkdtempSync(join(tmpdir(), 'toolkit-'));
    const phone = createNodePhone(directory, {
      frozenAt: Date.now(),
      localeTag,
      state: { timeZone: 'UTC' },
    });
    const session = await phone.setUp(PIN);
    space = session.space;
    locale = phone.ports.locale;
    const targets = await seedHousehold({ phone, space });
    await seedMore?.({ phone, space, locale, ...targets });
    return () => session.close().then(() => rmSync(directory, { recursive: true }));
  }, 120_000);

  /** Parses `questions` as one conversation, and returns the result of the last. */
  async function parseQuestions(...questions) {
    let result;
    for (const question of questions)
      result = await parseFigureQuestion(space, locale, question, result?.query);
    return result;
  }

  async function getFigure(...questions) {
    const query = (await parseQuestions(...questions))?.query;
    return query ? runFigureQuery(space, query, locale) : null;
  }

  return { parseQuestions, getFigure };
}
