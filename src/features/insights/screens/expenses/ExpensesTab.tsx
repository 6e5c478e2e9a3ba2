import { useCallback, useState } from 'react';
import { counted } from '../../../../base/format';
import { useLive, useLiveList } from '../../../../shell/live';
import { useDevice } from '../../../../shell/phone';
import { useAppNavigation } from '../../../../shell/routes';
import { useCalendar } from '../../../../shell/time';
import { ChipChoice, Column, List, ListRow, Row, Text, useTheme } from '../../../../ui';
import { isNegative } from '../../decimal';
import { listExpenses, type Expense } from '../../expenses';
import { spendingOverview, type SpendingOverview, type Total } from '../../totals';
import { dotted, writeMoney } from '../../wording';
import { ChartCard, type Span } from '../chart/ChartCard';
import type { TabProps } from '../parts';
import { Categories } from './Categories';
import { PeriodTotals } from './PeriodTotals';

const TOP_CATEGORIES = 3;

function SpendingChart({ overview, span }: { overview: SpendingOverview; span: Span }) {
  const { locale } = useDevice();
  const { color } = useTheme();
  const [chosen, setChosen] = useState<string>();
  const { totals, range } = overview;
  const shown = totals.find(({ currency }) => currency === chosen) ?? totals[0];
  const frame = { title: 'Spent', span, range, keys: [{ color: color.accent }] };
  if (!shown) return <ChartCard {...frame} chart={null} />;

  const { currency, daily, categories } = shown;
  const readout = ({ total, count }: Total) => ({
    figure: writeMoney(total, currency, locale),
    detail: counted(count, 'entry', 'entries'),
  });
  return (
    <ChartCard
      {...frame}
      chart={{
        data: {
          kind: 'bars',
          series: [daily.map((day) => day && Number(day.total))],
          smallestStep: 0.01,
        },
        whole: readout(shown),
        ofDay: (index) => daily[index] && readout(daily[index]),
      }}
    >
      {totals.length > 1 && (
        <ChipChoice
          label="Currency of the chart"
          options={totals.map((total) => ({ value: total.currency, label: total.currency }))}
          value={currency}
          onChange={setChosen}
        />
      )}
      <Categories currency={currency} categories={categories.slice(0, TOP_CATEGORIES)} />
    </ChartCard>
  );
}

function ExpenseRow({ expense, profileId }: { expense: Expense; profileId: string }) {
  const { id, amount, currency, category, note } = expense;
  const { locale } = useDevice();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={category}
      detail={dotted(isNegative(amount) && 'Refund', note)}
      lines={2}
      trailing={
        <Text variant="label" tone={isNegative(amount) ? 'success' : 'text'} figures>
          {writeMoney(amount, currency, locale)}
        </Text>
      }
      onPress={() => navigation.navigate('Expense', { profileId, id })}
    />
  );
}

export function ExpensesTab({ profileId, span }: TabProps) {
  const { locale } = useDevice();
  const calendar = useCalendar();
  const overview = useLive(spendingOverview, profileId, span.range, locale.firstWeekday);
  const { items, loadMore } = useLiveList(listExpenses, profileId);
  const renderExpense = useCallback(
    (expense: Expense) => <ExpenseRow expense={expense} profileId={profileId} />,
    [profileId],
  );
  if (!overview) return null;

  return (
    <List
      items={items}
      onEndReached={loadMore}
      headingOf={({ day }) => calendar.day(day)}
      header={
        <Column gap="lg">
          <Row wrap gap="md" style={{ alignItems: 'stretch' }}>
            <PeriodTotals profileId={profileId} unit="week" totals={overview.week} />
            <PeriodTotals profileId={profileId} unit="month" totals={overview.month} />
          </Row>
          <SpendingChart overview={overview} span={span} />
        </Column>
      }
      render={renderExpense}
    />
  );
}
