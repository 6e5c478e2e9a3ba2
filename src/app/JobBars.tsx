import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useSession } from '../shell/session';
import { Button, Column, ProgressBar, Row, spacing, Text, useTheme } from '../ui';

/** The progress of long work, under whichever screen is showing. */
export function JobBars() {
  const { color } = useTheme();
  const jobs = useStore(useSession().jobs.running).flatMap(({ title, ...job }) =>
    title === null ? [] : { ...job, title },
  );
  if (jobs.length === 0) return null;
  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      style={{ backgroundColor: color.surface, borderTopWidth: 1, borderColor: color.border }}
    >
      {jobs.map(({ id, title, detail, share, cancel }) => (
        <Row key={id} style={{ paddingStart: spacing.lg, paddingVertical: spacing.sm }}>
          <Column grow gap="sm">
            <Text variant="label" figures numberOfLines={1}>
              {detail ? `${title} · ${detail}` : title}
            </Text>
            <ProgressBar label={title} share={share} />
          </Column>
          <Button kind="plain" label="Cancel" onPress={cancel} />
        </Row>
      ))}
    </SafeAreaView>
  );
}
