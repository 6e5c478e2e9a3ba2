import { xor } from 'es-toolkit';
import type { ReminderDraft } from '..';
import { weekdayOf, weekdaysFrom } from '../../../base/calendar';
import type { useForm } from '../../../shell/form';
import { useDevice } from '../../../shell/phone';
import { useCalendar } from '../../../shell/time';
import { Chip, ChipChoice, Field, Row, spacing, TextField, type Option } from '../../../ui';

const REPEATS: Option<ReminderDraft['repeat']>[] = [
  { value: 'none', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'hourly', label: 'Every few hours' },
];

function helpFor({ repeat, day }: ReminderDraft): string | undefined {
  if (repeat === 'none') return undefined;
  if (repeat === 'hourly') return 'Counts the hours that pass, whatever the clocks do.';
  return repeat === 'monthly' && day.slice(8) > '28'
    ? `On day ${day.slice(8)}, or on the last day of a shorter month.`
    : 'Follows the local time, also when you travel.';
}

export function RepeatFields({ form }: { form: ReturnType<typeof useForm<ReminderDraft>> }) {
  const { draft, change } = form;
  const { firstWeekday } = useDevice().locale;
  const calendar = useCalendar();
  return (
    <>
      <Field label="Repeat" help={helpFor(draft)}>
        <ChipChoice
          label="Repeat"
          options={REPEATS}
          value={draft.repeat}
          onChange={(repeat) =>
            repeat !== draft.repeat && change({ repeat, weekdays: [weekdayOf(draft.day)] })
          }
        />
      </Field>
      {draft.repeat === 'weekly' && (
        <Field label="On these days" error={form.errors.weekdays}>
          <Row wrap style={{ columnGap: spacing.sm }}>
            {weekdaysFrom(firstWeekday).map((weekday) => (
              <Chip
                key={weekday}
                role="checkbox"
                label={calendar.weekday(weekday)}
                selected={draft.weekdays.includes(weekday)}
                onPress={() => change({ weekdays: xor(draft.weekdays, [weekday]).sort() })}
              />
            ))}
          </Row>
        </Field>
      )}
      {draft.repeat === 'hourly' && (
        <TextField label="Hours between" inputMode="numeric" {...form.text('everyHours')} />
      )}
    </>
  );
}
