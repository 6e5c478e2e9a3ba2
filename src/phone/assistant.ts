import type { AssistantPorts } from '../device/assistant';

export const assistantPorts: AssistantPorts = {};
