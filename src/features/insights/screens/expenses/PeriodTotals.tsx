import { useState } from 'react';
import { addDays, monthOf, weekOf } from '../../../../base/calendar';
import { useLive } from '../../../../shell/live';
import { useDevice } from '../../../../shell/phone';
import { useCalendar } from '../../../../shell/time';
import { Button, Card, Sheet, Text, Touchable, useDialogs } from '../../../../ui';
import { expenseTotals, type CurrencyTotal } from '../../totals';
import { writeMoney } from '../../wording';
import { Stepper } from '../parts';
import { Categories } from './Categories';

interface Period {
  profileId: string;
  unit: 'week' | 'month';
}

function TotalsSheet({ profileId, unit, close }: Period & { close: () => void }) {
  const { locale } = useDevice();
  const calendar = useCalendar();
  const [day, setDay] = useState(calendar.today);
  const range = unit === 'week' ? weekOf(day, locale.firstWeekday) : monthOf(day);
  const totals = useLive(expenseTotals, profileId, range);
  return (
    <Sheet
      title={`Totals by ${unit}`}
      buttons={
        // Down here it stays under the thumb while the sheet changes its height.
        <Card grow gap="xs" padding="xs">
          <Stepper
            unit={unit}
            title={unit === 'week' ? calendar.range(range) : calendar.month(day)}
            atEnd={range.to >= calendar.today}
            onStep={(step) => setDay(addDays(step < 0 ? range.from : range.to, step))}
          />
          <Button kind="plain" label="Close" onPress={close} />
        </Card>
      }
    >
      {totals?.length === 0 && <Text tone="muted">Nothing was spent in this {unit}.</Text>}
      {totals?.map(({ currency, total, categories }) => (
        <Card key={currency}>
          <Text variant="heading" figures>
            {writeMoney(total, currency, locale)}
          </Text>
          <Categories currency={currency} categories={categories} />
        </Card>
      ))}
    </Sheet>
  );
}

/** This week's or this month's total in each currency. A tap opens earlier ones, by category. */
export function PeriodTotals({ totals, ...period }: Period & { totals: CurrencyTotal[] }) {
  const { locale } = useDevice();
  const dialogs = useDialogs();
  return (
    <Touchable
      onPress={() => dialogs.open((close) => <TotalsSheet {...period} close={() => close(null)} />)}
      style={{ flexGrow: 1, minWidth: '45%' }}
    >
      <Card gap="xs" style={{ flexGrow: 1 }}>
        <Text variant="label" tone="accent">
          This {period.unit} ›
        </Text>
        {totals.length === 0 && <Text tone="muted">Nothing yet</Text>}
        {totals.map(({ currency, total }) => (
          <Text key={currency} variant="strong" figures>
            {writeMoney(total, currency, locale)}
          </Text>
        ))}
      </Card>
    </Touchable>
  );
}
