import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Download from 'lucide-react-native/icons/download';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, useState } from 'react';
import { daysUpTo } from '../../../base/calendar';
import { useLive } from '../../../shell/live';
import type { ScreenProps } from '../../../shell/routes';
import { useCalendar, useMinute } from '../../../shell/time';
import { EmptyState, IconButton, Screen, Tabs } from '../../../ui';
import { topicsInUse, type Topic } from '../topics';
import { ExpensesTab } from './expenses/ExpensesTab';
import { HabitsTab } from './habits/HabitsTab';
import { HealthTab } from './health/HealthTab';
import { MedicationsTab } from './medications/MedicationsTab';
import { ProfileSwitcher } from './profiles/ProfileSwitcher';
import { useExportMenu } from './useExportMenu';

const TABS = {
  expenses: {
    label: 'Expenses',
    Tab: ExpensesTab,
    form: 'Expense',
    icon: Wallet,
    message: 'See what goes where, by week and by month, in each currency.',
  },
  health: {
    label: 'Health',
    Tab: HealthTab,
    form: 'Reading',
    icon: HeartPulse,
    message: 'Follow blood pressure, weight, sleep and mood over time.',
  },
  medications: {
    label: 'Medications',
    Tab: MedicationsTab,
    form: 'Medication',
    icon: Pill,
    message: 'Get a reminder for each dose, and always know whether it was taken.',
  },
  habits: {
    label: 'Habits',
    Tab: HabitsTab,
    form: 'Habit',
    icon: CalendarCheck,
    message: 'Set a weekly target, tick the days and watch the streak grow.',
  },
} as const;

const OPTIONS = Object.entries(TABS).map(([value, { label }]) => ({
  value: value as Topic,
  label,
}));

export function InsightsScreen({ route, navigation }: ScreenProps<'Insights'>) {
  useMinute();
  const { today } = useCalendar();
  const [days, setDays] = useState(7);
  const found = useLive(topicsInUse);
  const exportMenu = useExportMenu();
  const tab = route.params?.tab ?? found?.defaultTopic;

  // Pins the default tab, so that a profile switch or a deletion does not change it.
  useEffect(() => {
    if (tab) navigation.setParams({ tab });
  }, [navigation, tab]);

  if (!found || !tab) return <Screen title="Insights" />;

  const { profile, inUse, readingTypes } = found;
  const { dayOffset = 0, type = readingTypes[0] ?? 'bp' } = route.params ?? {};
  const { Tab, form, icon, message } = TABS[tab];
  const noun = form.toLowerCase();
  const target = { profileId: profile.id };
  const add = {
    label: `Add ${noun}`,
    icon: Plus,
    onPress: () =>
      form === 'Reading'
        ? navigation.navigate(form, { ...target, type })
        : navigation.navigate(form, target),
  };

  return (
    <Screen
      title="Insights"
      actions={
        <>
          <ProfileSwitcher />
          {Object.values(inUse).includes(true) && (
            <IconButton label="Export" icon={Download} onPress={() => exportMenu(profile, inUse)} />
          )}
        </>
      }
      top={
        <Tabs
          label="Insights"
          options={OPTIONS}
          value={tab}
          onChange={(next) => navigation.setParams({ tab: next })}
        />
      }
      scroll={!inUse[tab] || tab === 'medications' || tab === 'habits'}
      mainAction={inUse[tab] && add}
    >
      {inUse[tab] ? (
        <Tab
          // One person's records are never drawn under another's name, not even while they load.
          key={profile.id}
          {...target}
          owner={profile.name}
          type={type}
          initialDayOffset={dayOffset}
          span={{ days, range: daysUpTo(today, days), onChange: setDays }}
        />
      ) : (
        <EmptyState
          icon={icon}
          tint="green"
          title={`No ${noun}s yet`}
          message={message}
          action={add}
        />
      )}
    </Screen>
  );
}
