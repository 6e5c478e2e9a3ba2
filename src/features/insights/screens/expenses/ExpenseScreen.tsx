import { DateField, PickerRow } from '../../../../shell/DateField';
import { useEdited } from '../../../../shell/edited';
import { useForm } from '../../../../shell/form';
import { useLive } from '../../../../shell/live';
import { useDevice } from '../../../../shell/phone';
import type { ScreenProps } from '../../../../shell/routes';
import { useSpace } from '../../../../shell/session';
import { useCalendar } from '../../../../shell/time';
import { ChipChoice, Column, Segments, TextField, useDialogs } from '../../../../ui';
import type { Target } from '../../entry';
import {
  checkExpense,
  deleteExpense,
  expenseChoices,
  expenseDraft,
  findExpense,
  saveExpense,
  spendingOf,
  type Expense,
} from '../../expenses';
import { writeMoney } from '../../wording';
import { NumberField } from '../NumberField';
import { RecordForm } from '../RecordForm';

const KINDS = [
  { value: false, label: 'Expense' },
  { value: true, label: 'Refund' },
];

const optionsOf = (names: string[]) => names.map((name) => ({ value: name, label: name }));

interface FormProps {
  target: Target;
  expense?: Expense;
  currencies: string[];
  categories: string[];
}

function ExpenseForm({ target, expense, currencies, categories }: FormProps) {
  const space = useSpace();
  const { locale } = useDevice();
  const { today } = useCalendar();
  const { toast } = useDialogs();
  const blank = { amount: '', refund: false, category: '', day: today, note: '' };
  const form = useForm(
    expense
      ? expenseDraft(expense, locale)
      : { ...blank, currency: currencies[0] ?? locale.currency ?? '' },
    (draft) => checkExpense(draft, { locale, today }),
  );
  const { amount, currency } = spendingOf(form.draft, locale);

  async function save() {
    if (!form.validate()) return;
    await saveExpense(space, target, form.draft, locale);
    form.leave();
  }

  return (
    <RecordForm
      noun="expense"
      target={target}
      onSave={save}
      onDelete={async (id) => toast('Expense deleted', { undo: await deleteExpense(space, id) })}
    >
      <Segments
        label="Kind"
        options={KINDS}
        value={form.draft.refund}
        onChange={(refund) => form.change({ refund })}
      />
      <NumberField
        label="Amount"
        autoFocus={!expense}
        write={() => writeMoney(amount, currency, locale)}
        {...form.text('amount')}
      />
      <Column gap="xs">
        <PickerRow>
          <Column grow style={{ minWidth: 96 }}>
            <TextField label="Currency" autoCapitalize="characters" {...form.text('currency')} />
          </Column>
          <DateField label="Date" {...form.text('day')} />
        </PickerRow>
        {currencies.length > 1 && (
          <ChipChoice
            label="Recent currencies"
            options={optionsOf(currencies)}
            value={currency}
            onChange={form.text('currency').onChangeText}
          />
        )}
      </Column>
      <Column gap="xs">
        <TextField
          label="Category"
          placeholder="Choose one or type your own"
          {...form.text('category')}
        />
        <ChipChoice
          label="Usual categories"
          options={optionsOf(categories)}
          value={form.draft.category}
          onChange={(category) => form.change({ category })}
        />
      </Column>
      <TextField label="Note" {...form.text('note')} />
    </RecordForm>
  );
}

export function ExpenseScreen({ route: { params } }: ScreenProps<'Expense'>) {
  const { ready, record } = useEdited(findExpense, params.id);
  const choices = useLive(expenseChoices, params.profileId);
  return ready && choices && <ExpenseForm target={params} expense={record} {...choices} />;
}
