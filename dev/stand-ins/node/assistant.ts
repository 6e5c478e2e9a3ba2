import type { AssistantPorts } from '../../../src/device/assistant';
import { cannedInference } from './canned-inference';
import { localModelSource } from './model-source';

export const assistantStandIns: AssistantPorts = {
  inference: cannedInference,
  modelSource: localModelSource,
};
