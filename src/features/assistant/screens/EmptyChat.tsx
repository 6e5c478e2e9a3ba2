import ChartLine from 'lucide-react-native/icons/chart-line';
import { IconBadge, ListRow, Section } from '../../../ui';
import { useAssistant } from './useAssistant';
import type { ChatAction } from './useChatActions';

const EXAMPLE_QUESTIONS = [
  'How much did I spend last month?',
  'Average blood pressure this week',
  'What is due tomorrow?',
];

export function EmptyChat({ actions }: { actions: ChatAction[] }) {
  const { chat } = useAssistant();
  return (
    <>
      <Section note="Nothing leaves this phone, and locking clears the chat.">
        {actions.map(({ task, label, description, icon, onPress }) => (
          <ListRow
            key={task}
            title={label}
            detail={description}
            leading={<IconBadge glyph={icon} tint="purple" />}
            onPress={onPress}
          />
        ))}
      </Section>
      <Section title="Try asking">
        {EXAMPLE_QUESTIONS.map((text) => (
          <ListRow
            key={text}
            icon={ChartLine}
            title={text}
            onPress={() => void chat.sendRequest({ task: 'ask', text })}
          />
        ))}
      </Section>
    </>
  );
}
