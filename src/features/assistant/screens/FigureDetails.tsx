import { useState } from 'react';
import { Button, Column, Text } from '../../../ui';

/** More lines than this would push the interpretation of the question off a small screen. */
const INITIAL_LINE_COUNT = 4;
const PAGE_LINE_COUNT = 50;

export function FigureDetails({ lines }: { lines: string[] }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  // One more line takes less space than the button that would reveal it.
  const visibleLines = lines.length === visibleCount + 1 ? lines : lines.slice(0, visibleCount);
  const hiddenCount = lines.length - visibleLines.length;
  return (
    <Column gap="sm">
      {visibleLines.map((line, index) => (
        <Text key={index} variant="small" figures>
          {line}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Button
          kind="plain"
          label={`Show ${Math.min(hiddenCount, PAGE_LINE_COUNT)} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_LINE_COUNT)}
        />
      )}
    </Column>
  );
}
