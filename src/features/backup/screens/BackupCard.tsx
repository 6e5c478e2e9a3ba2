import Archive from 'lucide-react-native/icons/archive';
import { dismissInterruptedJob, readBackupStatus, snoozeNudge } from '..';
import { useLive } from '../../../shell/live';
import { useAppNavigation } from '../../../shell/routes';
import { useSession } from '../../../shell/session';
import { Button, Card, Column, IconBadge, Row, Text, type Command } from '../../../ui';
import { hasBackupJob, useBackupBusy } from './jobs';
import { RoutePick } from './picks';

const INTERRUPTED_JOBS = {
  backup: {
    route: 'Backup',
    title: 'The backup was cut short',
    message: 'Do not rely on any file that it left. Keep the app open until it says “done”.',
  },
  restore: {
    route: 'Restore',
    title: 'The restore was cut short',
    message: 'Nothing was changed. Keep the app open until it has finished.',
  },
} as const;

interface NoticeProps {
  title: string;
  message: string;
  dismiss: Command;
  accept: Command;
}

function Notice({ title, message, dismiss, accept }: NoticeProps) {
  return (
    <Card>
      <Row gap="md">
        <IconBadge glyph={Archive} tint="orange" size={44} />
        <Column grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="muted">
            {message}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm">
        <Button grow kind="secondary" {...dismiss} />
        <Button grow {...accept} />
      </Row>
    </Card>
  );
}

/** The Home card that reports an interrupted job, or changes that are overdue for a backup. */
export function BackupCard() {
  const { space, jobs } = useSession();
  const navigation = useAppNavigation();
  const isBusy = useBackupBusy();
  // A running job is also `pendingJob`, so a status read during one would report it as interrupted.
  const status = useLive(async (openSpace) =>
    hasBackupJob(jobs.running.getState()) ? null : readBackupStatus(openSpace),
  );
  RoutePick.useReceive((_files, route) => Promise.resolve().then(() => navigation.navigate(route)));
  if (isBusy || !status) return null;

  if (status.pendingJob) {
    const { route, ...text } = INTERRUPTED_JOBS[status.pendingJob];
    return (
      <Notice
        {...text}
        dismiss={{ label: 'Dismiss', onPress: () => dismissInterruptedJob(space) }}
        accept={{ label: 'Try again', onPress: () => navigation.navigate(route) }}
      />
    );
  }
  if (!status.shouldNudge) return null;
  return (
    <Notice
      title="Time for a backup"
      message={`Your changes from the last ${status.unsavedDays ?? 0} days are only on this phone.`}
      dismiss={{ label: 'Later', onPress: () => snoozeNudge(space) }}
      accept={{ label: 'Back up now', onPress: () => navigation.navigate('Backup') }}
    />
  );
}
