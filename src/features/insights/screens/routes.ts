import type { Topic } from '../topics';
import type { Target } from '../entry';
import type { ReadingType } from '../measures';

declare module '../../../shell/routes' {
  interface Routes {
    Insights: { tab?: Topic; type?: ReadingType } | undefined;
    Expense: Target;
    Reading: Target & { type: ReadingType };
    Medication: Target;
    Habit: Target;
    HabitCalendar: Required<Target>;
  }
}
