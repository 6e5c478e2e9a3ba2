/** Runs one pack. It replaces the package's own worker, which truncates output at twice the input length. */
import { createBridge } from '../../src/engines/bridge';
import type { TranslationPack } from '../../src/engines/tool-messages';
import { fetchOrThrow } from '../tool';
import { loadBergamot } from './bergamot';

export interface PackWorker {
  loadPack(pack: TranslationPack): Promise<void>;
  translateBatch(sentences: string[]): Promise<string[]>;
}

const MARIAN_CONFIG = `
beam-size: 1
normalize: 1.0
word-penalty: 0
cpu-threads: 0
gemm-precision: int8shiftAlphaAll
skip-cost: true
alignment: soft
quiet: true
quiet-translation: true
ssplit-mode: sentence
max-length-break: 128
max-length-factor: 7
mini-batch-words: 1024
workspace: 128
`;

async function createTranslator({ directoryUrl, vocabularyFiles }: TranslationPack) {
  const bergamot = await loadBergamot();

  async function loadAlignedFile(fileName: string, alignment: number) {
    const response = await fetchOrThrow(`${directoryUrl}/${fileName}`);
    const bytes = new Int8Array(await response.arrayBuffer());
    const memory = new bergamot.AlignedMemory(bytes.length, alignment);
    memory.getByteArrayView().set(bytes);
    return memory;
  }

  const vocabularies = new bergamot.AlignedMemoryList();
  for (const fileName of vocabularyFiles)
    vocabularies.push_back(await loadAlignedFile(fileName, 64));
  const weights = await loadAlignedFile('model.bin', 256);
  const shortlist = await loadAlignedFile('lex.bin', 64);
  const model = new bergamot.TranslationModel(
    MARIAN_CONFIG,
    weights,
    shortlist,
    vocabularies,
    null,
  );
  const service = new bergamot.BlockingService({ cacheSize: 0 });

  return (sentences: string[]): string[] => {
    const inputs = new bergamot.VectorString();
    const options = new bergamot.VectorResponseOptions();
    for (const sentence of sentences) {
      inputs.push_back(sentence);
      options.push_back({ alignment: false, html: false, qualityScores: false });
    }
    const outputs = service.translate(model, inputs, options);
    const responses = sentences.map((_, index) => outputs.get(index));
    const translations = responses.map((response) => response.getTranslatedText());
    for (const handle of [inputs, options, outputs, ...responses]) handle.delete();
    return translations;
  };
}

let translateSentences: (sentences: string[]) => string[];

const bridge = createBridge<object, PackWorker>(
  {
    async loadPack(pack) {
      translateSentences = await createTranslator(pack);
    },
    translateBatch: (sentences) => Promise.resolve(translateSentences(sentences)),
  },
  (message) => postMessage(message),
);
onmessage = ({ data }: MessageEvent<string>) => bridge.receive(data);
