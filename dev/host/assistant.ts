import type { AssistantPorts } from '../../src/device/assistant';
import { assistantStandIns } from '../stand-ins/node/assistant';
import { createLlamaInference } from '../stand-ins/node/llama-inference';
import type { Tracked } from './connection';

export function assistantHost(tracked: Tracked): AssistantPorts {
  const modelFile = process.env.PREVIEW_MODEL;
  const { load } = modelFile ? createLlamaInference(modelFile) : assistantStandIns.inference;
  return { ...assistantStandIns, inference: { load: tracked(load) } };
}
