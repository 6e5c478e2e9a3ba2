import type { Session } from '../../session/session';
import { createModel, type ModelPorts } from './model/model';

function createAssistant(session: Session, ports: ModelPorts) {
  return { model: createModel(ports, session) };
}

/** The session's one assistant. */
export const assistantOf = (session: Session, ports: ModelPorts) =>
  session.single(createAssistant, () => createAssistant(session, ports));
