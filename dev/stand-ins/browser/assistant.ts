import type { AssistantPorts } from '../../../src/device/assistant';
import type { Host } from '../../host/connection';
import type { Simulation } from '../simulation';

export const assistantPorts: (host: Host, simulation: Simulation) => AssistantPorts = () => ({});
