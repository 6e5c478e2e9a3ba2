export type AssistantPorts = object;
