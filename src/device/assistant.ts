import type { Inference } from './inference';
import type { ModelSource } from './model-source';

export interface AssistantPorts {
  inference: Inference;
  modelSource: ModelSource;
}
