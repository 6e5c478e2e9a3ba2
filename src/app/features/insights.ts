import ChartLine from 'lucide-react-native/icons/chart-line';
import { ExpenseScreen } from '../../features/insights/screens/expenses/ExpenseScreen';
import { HabitCalendarScreen } from '../../features/insights/screens/habits/HabitCalendarScreen';
import { HabitScreen } from '../../features/insights/screens/habits/HabitScreen';
import { ReadingScreen } from '../../features/insights/screens/health/ReadingScreen';
import { InsightsScreen } from '../../features/insights/screens/InsightsScreen';
import { MedicationScreen } from '../../features/insights/screens/medications/MedicationScreen';
import { ProfileSettings } from '../../features/insights/screens/profiles/ProfileSettings';
import { ProfileSwitcher } from '../../features/insights/screens/profiles/ProfileSwitcher';
import { Today } from '../../features/insights/screens/Today';
import type { Feature } from '../feature';

export const insights: Feature = {
  screens: {
    Insights: InsightsScreen,
    Expense: ExpenseScreen,
    Reading: ReadingScreen,
    Medication: MedicationScreen,
    Habit: HabitScreen,
    HabitCalendar: HabitCalendarScreen,
  },
  tile: { route: 'Insights', icon: ChartLine, tint: 'green' },
  HomeAction: ProfileSwitcher,
  HomeCard: Today,
  SettingsSection: ProfileSettings,
};
