import type { Device } from '../../device';
import type { Session } from '../../session/session';
import { createChat } from './chat/chat';
import { createModel, type ModelPorts } from './model/model';

type Ports = ModelPorts & Pick<Device, 'locale'>;

function createAssistant(session: Session, ports: Ports) {
  const model = createModel(ports, session);
  return { model, chat: createChat(session, model, ports.locale) };
}

/** The session's one assistant. */
export const assistantOf = (session: Session, ports: Ports) =>
  session.single(createAssistant, () => createAssistant(session, ports));
