import { initLlama } from 'llama.rn';
import { Platform } from 'react-native';
import type { Inference } from '../device/inference';
import { contextOptions, modelOver } from './llama';

export const inference: Inference = {
  async load(path, window) {
    const context = await initLlama({
      ...contextOptions(path, window),
      // Metal is dependable. Android's GPU backends work only on some chips and some models.
      n_gpu_layers: Platform.OS === 'ios' ? 99 : 0,
    });
    return modelOver(context, context.model.metadata as Record<string, string>, window);
  },
};
