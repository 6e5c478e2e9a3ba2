import { chunk } from 'es-toolkit';
import type { ProgressListener, Translation } from '../../src/engines/tool-messages';
import { unwrapLines } from '../text/unwrap';
import { getWeightedLength, splitSentences } from './sentences';

/** Resolves to one translation per sentence. */
type Stage = (sentences: string[]) => Promise<string[]>;

interface Sentence {
  source: string;
  /** The output of the latest stage, or `source` if no stage has run or one has failed. */
  text: string;
  hasFailed: boolean;
}

const BATCH_SIZE = 16;
/** A translation with a lower length ratio to its source is reported as incomplete. */
const MIN_LENGTH_RATIO = 0.35;
/** The ratio is not checked for a source up to this length, where it varies too much. */
const SHORT_SENTENCE_LENGTH = 40;
const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/;
/** Chinese and Japanese have no spaces, so their absence alone does not identify an address. */
const URL_OR_EMAIL = /^(?:https?:\/\/[^\s，、。！？]+|[!-~]+@[!-~]+)$/;

/** The models corrupt bare numbers, punctuation and addresses, so those are copied unchanged. */
const isTranslatable = ({ source }: Sentence) =>
  /\p{L}/u.test(source) && !URL_OR_EMAIL.test(source);

function isIncomplete({ source, text, hasFailed }: Sentence): boolean {
  if (hasFailed) return true;
  const sourceLength = getWeightedLength(source);
  if (sourceLength <= SHORT_SENTENCE_LENGTH) return false;
  return getWeightedLength(text) < MIN_LENGTH_RATIO * sourceLength;
}

/** Updates `sentences` in place. A sentence fails if its output has no letter or digit. */
async function runStage(stage: Stage, sentences: Sentence[], onProgress: ProgressListener) {
  const batches = chunk(sentences, BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    const outputs = await stage(batch.map(({ text }) => text));
    for (const [index, sentence] of batch.entries()) {
      const output = outputs[index]?.trim() ?? '';
      sentence.hasFailed = !/[\p{L}\p{N}]/u.test(output);
      sentence.text = sentence.hasFailed ? sentence.source : output;
    }
    onProgress((batchIndex + 1) / batches.length);
  }
}

/** Passes each sentence of `text` through `stages`, and preserves paragraphs and indentation. */
export async function runPipeline(
  text: string,
  stages: Stage[],
  separator: string,
  onProgress: ProgressListener,
): Promise<Translation> {
  const lines = unwrapLines(text.split(LINE_BREAK)).map((line) => ({
    indent: line.slice(0, line.length - line.trimStart().length),
    sentences: splitSentences(line).map((source) => ({ source, text: source, hasFailed: false })),
  }));
  const translatable = lines.flatMap((line) => line.sentences).filter(isTranslatable);

  for (const [stageIndex, stage] of stages.entries()) {
    const pending = translatable.filter(({ hasFailed }) => !hasFailed);
    await runStage(stage, pending, (fraction) =>
      onProgress((stageIndex + fraction) / stages.length),
    );
  }

  const outputLines = lines.map(
    ({ indent, sentences }) => indent + sentences.map((sentence) => sentence.text).join(separator),
  );
  return {
    text: outputLines.join('\n'),
    incompleteSentences: translatable.filter(isIncomplete).map(({ source }) => source),
  };
}
