import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { instantOf, wallClock } from '../../../../base/calendar';
import { counted } from '../../../../base/format';
import { DateField, PickerRow, TimeField } from '../../../../shell/DateField';
import { useSpace } from '../../../../shell/session';
import { useCalendar } from '../../../../shell/time';
import { Button, Sheet, useDialogs } from '../../../../ui';
import {
  checkTakenAt,
  doubledDose,
  extraDose,
  logDose,
  logDoses,
  type Dose,
  type Outcome,
} from '../../doses';
import type { Medication } from '../../medications';

interface WhenProps {
  title: string;
  message: string;
  initial: number;
  close: (at: number | null) => void;
}

function WhenSheet({ initial, close, ...words }: WhenProps) {
  const { clock } = useSpace();
  const [{ day, time }, setWall] = useState(wallClock(clock, initial));
  const at = instantOf(clock, day, time);
  const error = checkTakenAt(at, clock);
  return (
    <Sheet
      {...words}
      buttons={
        <>
          <Button grow kind="secondary" label="Cancel" onPress={() => close(null)} />
          <Button grow label="Log as taken" disabled={Boolean(error)} onPress={() => close(at)} />
        </>
      }
    >
      <PickerRow>
        <DateField label="Date" value={day} onChangeText={(next) => setWall({ day: next, time })} />
        <TimeField
          label="Time"
          value={time}
          error={error}
          onChangeText={(next) => setWall({ day, time: next })}
        />
      </PickerRow>
    </Sheet>
  );
}

export type DoseLog = ReturnType<typeof useDoseLog>;

/** The ways to log the doses of one person. Each way to say "taken" passes the double-dose check. */
export function useDoseLog(owner: string) {
  const space = useSpace();
  const dialogs = useDialogs();
  const calendar = useCalendar();
  const { clock } = space;

  async function logOutcome(dose: Dose, outcome: Outcome | null) {
    const undo = await logDose(space, dose, outcome);
    const result = outcome ? `Logged as ${outcome.status}` : 'Entry cleared';
    dialogs.toast(`${result}: ${dose.name}`, { undo });
  }

  /** Resolves to false if `dose` may be a double dose and the owner cancels. */
  async function confirmDose(dose: Dose, takenAt: number) {
    const otherTakenAt = await doubledDose(space, dose, takenAt);
    if (otherTakenAt === null) return true;
    return dialogs.confirm({
      title: 'This may be a double dose',
      message: `${dose.name} is already logged as taken for ${owner}: ${calendar.moment(otherTakenAt)}.`,
      action: 'Log it anyway',
      destructive: true,
    });
  }

  async function take(dose: Dose, takenAt = clock.now()) {
    if (await confirmDose(dose, takenAt)) await logOutcome(dose, { status: 'taken', takenAt });
  }

  /** Logs due doses as taken now, and missed ones as taken at their scheduled time. */
  async function takeDoses(doses: Dose[]) {
    const entries = [];
    for (const dose of doses) {
      const takenAt = dose.status === 'due' ? clock.now() : instantOf(clock, dose.day, dose.time);
      if (await confirmDose(dose, takenAt))
        entries.push({ dose, outcome: { status: 'taken', takenAt } as const });
    }
    if (entries.length === 0) return;
    const undo = await logDoses(space, entries);
    dialogs.toast(`Logged as taken: ${counted(entries.length, 'dose')}`, { undo });
  }

  const askWhen = (name: string, initial: number) =>
    dialogs.open<number>((close) => (
      <WhenSheet
        title={`When was ${name} taken?`}
        message={`For ${owner}`}
        initial={initial}
        close={close}
      />
    ));

  async function takeEarlier(dose: Dose) {
    const planned = Math.min(instantOf(clock, dose.day, dose.time), clock.now());
    const at = await askWhen(dose.name, dose.takenAt ?? planned);
    if (at !== null) await take(dose, at);
  }

  async function takeExtra(medication: Medication) {
    const at = await askWhen(medication.name, clock.now());
    if (at !== null) await take(extraDose(space, medication, at), at);
  }

  function menu(dose: Dose) {
    const { name, status, scheduled, day } = dose;
    const taken = status === 'taken';
    const mark = (label: string, icon: typeof Check, next: 'skipped' | 'missed') =>
      scheduled &&
      status !== next && { label, icon, onPress: () => logOutcome(dose, { status: next }) };
    return dialogs.menu(`${name} for ${owner}, ${calendar.time(dose.time)}`, [
      !taken &&
        (day === calendar.today || status === 'due') && {
          label: 'Taken now',
          icon: Check,
          onPress: () => take(dose),
        },
      scheduled && {
        label: taken ? 'Change the time' : 'Taken earlier',
        icon: Clock,
        onPress: () => takeEarlier(dose),
      },
      mark('Skipped on purpose', CircleSlash, 'skipped'),
      mark('Missed', CircleX, 'missed'),
      dose.logged && {
        label: 'Clear the entry',
        icon: Eraser,
        onPress: () => logOutcome(dose, null),
      },
    ]);
  }

  return { take, takeDoses, takeExtra, menu };
}
