/** Types and a loader for Bergamot's WebAssembly bindings. The package has no type declarations. */
import { mapValues, noop } from 'es-toolkit';

interface Deletable {
  delete(): void;
}

interface Vector<Item> extends Deletable {
  push_back(item: Item): void;
  get(index: number): Item;
}

interface Memory {
  getByteArrayView(): Int8Array;
}

interface ResponseOptions {
  alignment: boolean;
  html: boolean;
  qualityScores: boolean;
}

export interface Bergamot {
  AlignedMemory: new (size: number, alignment: number) => Memory;
  AlignedMemoryList: new () => Vector<Memory>;
  VectorString: new () => Vector<string>;
  VectorResponseOptions: new () => Vector<ResponseOptions>;
  TranslationModel: new (
    yaml: string,
    model: Memory,
    shortlist: Memory,
    vocabularies: Vector<Memory>,
    qualityModel: null,
  ) => Deletable;
  BlockingService: new (options: { cacheSize: number }) => {
    translate(
      model: Deletable,
      texts: Vector<string>,
      options: Vector<ResponseOptions>,
    ): Vector<Deletable & { getTranslatedText(): string }>;
  };
}

declare function importScripts(url: string): void;

/** The module imports these GEMM functions, which only Firefox provides, and exports fallbacks. */
const GEMM_FALLBACKS = {
  int8_prepare_a: 'int8PrepareAFallback',
  int8_prepare_b: 'int8PrepareBFallback',
  int8_prepare_b_from_transposed: 'int8PrepareBFromTransposedFallback',
  int8_prepare_b_from_quantized_transposed: 'int8PrepareBFromQuantizedTransposedFallback',
  int8_prepare_bias: 'int8PrepareBiasFallback',
  int8_multiply_and_add_bias: 'int8MultiplyAndAddBiasFallback',
  int8_select_columns_of_b: 'int8SelectColumnsOfBFallback',
};

type GemmFunction = (...args: number[]) => void;

async function instantiateModule(imports: WebAssembly.Imports): Promise<WebAssembly.Instance> {
  const gemmImports = mapValues(GEMM_FALLBACKS, (exportName): GemmFunction => {
    return (...args) => (instance.exports[exportName] as GemmFunction)(...args);
  });
  const { instance } = await WebAssembly.instantiateStreaming(fetch('bergamot.wasm'), {
    ...imports,
    wasm_gemm: gemmImports,
  });
  return instance;
}

/** Loads the Emscripten runtime into the current worker. */
export const loadBergamot = (): Promise<Bergamot> =>
  new Promise((resolve, reject) => {
    const Module: object = {
      // Log messages can contain the user's text.
      print: noop,
      printErr: noop,
      onAbort: reject,
      onRuntimeInitialized: () => resolve(Module as Bergamot),
      instantiateWasm(
        imports: WebAssembly.Imports,
        onSuccess: (instance: WebAssembly.Instance) => void,
      ) {
        instantiateModule(imports).then(onSuccess).catch(reject);
        return {};
      },
    };
    Object.assign(self, { Module });
    importScripts('bergamot.js');
  });
