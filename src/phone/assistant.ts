import Constants from 'expo-constants';
import { fetch } from 'expo/fetch';
import type { AssistantPorts } from '../device/assistant';
import { inference } from './inference';
import { httpModelSource, type ModelSettings } from './model-source';

export const assistantPorts: AssistantPorts = {
  inference,
  modelSource: httpModelSource(
    fetch,
    Constants.expoConfig?.extra?.model as ModelSettings | undefined,
  ),
};
