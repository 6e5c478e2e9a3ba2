import { initLlama } from 'llama.rn';
import { Platform } from 'react-native';
import type { Inference } from '../device/inference';
import { getContextOptions, wrapLlamaContext } from './llama';

export const inference: Inference = {
  async load(path, window) {
    const context = await initLlama({
      ...getContextOptions(path, window),
      // iOS runs all layers on Metal. Android's GPU backends support only some chips and models.
      n_gpu_layers: Platform.OS === 'ios' ? 99 : 0,
    });
    return wrapLlamaContext(context, window);
  },
};
