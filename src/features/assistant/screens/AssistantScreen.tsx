import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../../shell/routes';
import { Screen } from '../../../ui';
import { ChatView } from './ChatView';
import { ModelCard } from './ModelCard';
import { useAssistant } from './useAssistant';

export function AssistantScreen({ route: { params }, navigation }: ScreenProps<'Assistant'>) {
  const { model, chat } = useAssistant();
  const status = useStore(model.state, (state) => state.status);

  // A task from the note editor waits for a model. Clearing the params makes it run only once.
  useEffect(() => {
    if (!params || status !== 'ready') return;
    navigation.replaceParams(undefined);
    void chat.sendRequest(params);
  }, [chat, navigation, params, status]);

  if (status === 'ready') return <ChatView />;
  return <Screen title="Assistant">{status !== 'unknown' && <ModelCard />}</Screen>;
}
