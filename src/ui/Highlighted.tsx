import { Text } from 'react-native';
import type { Span } from '../base/spans';
import { useTheme } from './theme';

/** Text with its matches marked. It goes inside a `Text`, such as a row's title or detail. */
export function Highlighted({ spans }: { spans: Span[] }) {
  const { color } = useTheme();
  const mark = { color: color.text, backgroundColor: color.accentSoft, fontWeight: '600' } as const;
  return spans.map(({ text, marked }, index) =>
    marked ? (
      <Text key={index} style={mark}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
