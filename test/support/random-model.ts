/**
 * Generates a tiny Llama-architecture GGUF file with seeded random weights, a SentencePiece
 * tokenizer and a ChatML template. llama.cpp runs it like any model, and it emits random `WORDS`.
 */
import { writeFileSync } from 'node:fs';

export const MODEL_NAME = 'Random weights';
export const WORDS =
  'the a of and to in is was at we met board again note harbour ferry story river letter port word'.split(
    ' ',
  );

const CHAT_TEMPLATE = [
  "{% for message in messages %}{{ '<|im_start|>' + message.role + '\\n' + message.content + '<|im_end|>\\n' }}{% endfor %}",
  "{% if add_generation_prompt %}{{ '<|im_start|>assistant\\n' }}{% endif %}",
].join('');

const EMBEDDING_LENGTH = 64;
const FEED_FORWARD_LENGTH = 128;
const GGUF_VERSION = 3;
const GGUF_ALIGNMENT = 32;
const GGML_TYPE_F32 = 0;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };

const encodeUint32 = (value) => Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeFloats = (values) => Buffer.from(Float32Array.from(values).buffer);
const encodeString = (text) =>
  Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);

function encodeScalar(type, value) {
  if (type === 'string') return encodeString(value);
  return type === 'float32' ? encodeFloats([value]) : encodeUint32(value);
}

function encodeMetadataEntry([key, type, value]) {
  const typeId = encodeUint32(VALUE_TYPES[type]);
  const header = Array.isArray(value)
    ? [encodeUint32(VALUE_TYPES.array), typeId, encodeUint64(value.length)]
    : [typeId];
  const items = [value].flat().map((item) => encodeScalar(type, item));
  return Buffer.concat([encodeString(key), ...header, ...items]);
}

/** Every tensor's byte length is a multiple of `GGUF_ALIGNMENT`, so only the header needs padding. */
function encodeGguf(metadata, tensors) {
  const parts = [
    Buffer.from('GGUF'),
    encodeUint32(GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
    ...metadata.map(encodeMetadataEntry),
  ];
  let dataOffset = 0;
  for (const { name, shape, data } of tensors) {
    parts.push(encodeString(name), encodeUint32(shape.length), ...shape.map(encodeUint64));
    parts.push(encodeUint32(GGML_TYPE_F32), encodeUint64(dataOffset));
    dataOffset += data.length;
  }
  const header = Buffer.concat(parts);
  const padding = Buffer.alloc(
    (GGUF_ALIGNMENT - (header.length % GGUF_ALIGNMENT)) % GGUF_ALIGNMENT,
  );
  return Buffer.concat([header, padding, ...tensors.map(({ data }) => data)]);
}

/** SentencePiece merges adjacent pieces, so every prefix of a word must be a token too. */
function createVocabulary() {
  const prefixes = WORDS.flatMap((word) =>
    [...word].map((_, index) => `▁${word.slice(0, index + 1)}`),
  );
  const toByteToken = (_, byte) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`;
  const textsByType = {
    unknown: ['<unk>'],
    control: ['<s>', '<|im_start|>', '<|im_end|>'],
    byte: Array.from({ length: 256 }, toByteToken),
    normal: [...new Set([...'▁abcdefghijklmnopqrstuvwxyz', ...prefixes])],
  };
  return Object.entries(textsByType).flatMap(([type, texts]) =>
    texts.map((text) => ({ text, type: TOKEN_TYPES[type] })),
  );
}

function createTensors(vocabulary) {
  // A Lehmer generator, so that every run has the same weights.
  const modulus = 2 ** 31 - 1;
  let seed = 1;
  function nextWeight() {
    seed = (seed * 48271) % modulus;
    return seed / modulus - 0.5;
  }

  function createTensor(name, shape, getWeight = nextWeight) {
    const [columnCount, rowCount = 1] = shape;
    const weights = Array.from({ length: columnCount * rowCount }, (_, index) =>
      getWeight(Math.floor(index / columnCount)),
    );
    return { name: `${name}.weight`, shape, data: encodeFloats(weights) };
  }

  // Other tokens get a logit of 0, so greedy decoding emits only whole words and never ends a turn.
  const getOutputWeight = (tokenId) =>
    WORDS.some((word) => vocabulary[tokenId].text === `▁${word}`) ? 4 * nextWeight() : 0;

  return [
    createTensor('token_embd', [EMBEDDING_LENGTH, vocabulary.length]),
    createTensor('output', [EMBEDDING_LENGTH, vocabulary.length], getOutputWeight),
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name) =>
      createTensor(name, [EMBEDDING_LENGTH], () => 1),
    ),
    ...['q', 'k', 'v', 'output'].map((name) =>
      createTensor(`blk.0.attn_${name}`, [EMBEDDING_LENGTH, EMBEDDING_LENGTH]),
    ),
    createTensor('blk.0.ffn_gate', [EMBEDDING_LENGTH, FEED_FORWARD_LENGTH]),
    createTensor('blk.0.ffn_up', [EMBEDDING_LENGTH, FEED_FORWARD_LENGTH]),
    createTensor('blk.0.ffn_down', [FEED_FORWARD_LENGTH, EMBEDDING_LENGTH]),
  ];
}

export function writeRandomModel(path, contextLength = 4096) {
  const vocabulary = createVocabulary();
  const texts = vocabulary.map(({ text }) => text);
  const metadata = [
    ['general.architecture', 'string', 'llama'],
    ['general.name', 'string', MODEL_NAME],
    ['llama.context_length', 'uint32', contextLength],
    ['llama.embedding_length', 'uint32', EMBEDDING_LENGTH],
    ['llama.feed_forward_length', 'uint32', FEED_FORWARD_LENGTH],
    ['llama.block_count', 'uint32', 1],
    ['llama.attention.head_count', 'uint32', 1],
    ['llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5],
    ['tokenizer.ggml.model', 'string', 'llama'],
    ['tokenizer.ggml.tokens', 'string', texts],
    ['tokenizer.ggml.scores', 'float32', texts.map((text) => text.length)],
    ['tokenizer.ggml.token_type', 'int32', vocabulary.map(({ type }) => type)],
    ['tokenizer.ggml.bos_token_id', 'uint32', texts.indexOf('<s>')],
    ['tokenizer.ggml.eos_token_id', 'uint32', texts.indexOf('<|im_end|>')],
    ['tokenizer.chat_template', 'string', CHAT_TEMPLATE],
  ];
  writeFileSync(path, encodeGguf(metadata, createTensors(vocabulary)));
}
