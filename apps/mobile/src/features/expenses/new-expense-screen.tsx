import { recordExpense } from '@pos/database';
import {
  allowBlank,
  amountSchema,
  expenseSchema,
  nameSchema,
  positiveAmountSchema,
  rupeesTextSchema,
} from '@pos/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand, useNewId, useToday } from '../../data';
import {
  Chip,
  Column,
  EditorScreen,
  FormDateField,
  FormTextField,
  Row,
  SectionTitle,
  SPACING,
  useFormField,
  useSnackbar,
  useZodForm,
  type ZodForm,
} from '../../ui';
import { PermissionGate } from '../lock';
import { PaymentModeTiles } from '../payments';
import { DEFAULT_CATEGORY, useCategoryOptions } from './categories';

const formSchema = expenseSchema
  .pick({ category: true, date: true, mode: true, note: true })
  .extend({
    typedCategory: allowBlank(nameSchema),
    amountPaise: rupeesTextSchema.pipe(positiveAmountSchema),
    gstPaise: allowBlank(rupeesTextSchema.pipe(amountSchema)),
  })
  .transform(({ typedCategory, category, gstPaise, ...fields }) => ({
    ...fields,
    category: typedCategory ?? category,
    gstPaise: gstPaise ?? 0,
  }));

function CategoryFields({ form: { control, setValue } }: { form: ZodForm<typeof formSchema> }) {
  const { t } = useTranslation('expenses');
  const options = useCategoryOptions();
  const category = useFormField({ control, name: 'category', onValueChange: () => setValue('typedCategory', '') });
  const isTyped = useWatch({ control, name: 'typedCategory' }).trim() !== '';
  return (
    <Column gap="xs">
      <SectionTitle title={t('category')} />
      <Row style={{ flexWrap: 'wrap', columnGap: SPACING.sm }}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={!isTyped && value === category.value}
            onPress={() => category.onChange(value)}
          />
        ))}
      </Row>
      <FormTextField control={control} name="typedCategory" label={t('newCategory')} />
    </Column>
  );
}

function ExpenseForm() {
  const { t } = useTranslation('expenses');
  const { showSuccess } = useSnackbar();
  const id = useNewId();
  const today = useToday();
  const form = useZodForm(formSchema, {
    amountPaise: '',
    gstPaise: '',
    category: DEFAULT_CATEGORY,
    typedCategory: '',
    mode: 'cash',
    date: today,
    note: '',
  });
  const { control } = form;
  const mode = useFormField({ control, name: 'mode' });
  const { isDirty } = useFormState({ control });
  const save = useCommand(recordExpense, {
    isErrorInline: true,
    onSuccess: ({ amountPaise }) => showSuccess(t('saved', { amountPaise })),
  });
  return (
    <EditorScreen
      title={t('add')}
      saveLabel={t('save')}
      hasUnsavedChanges={isDirty}
      command={save}
      onSave={form.handleSubmit((fields) => save.run({ ...fields, id }))}
    >
      <Row gap="sm" align="flex-start">
        <FormTextField control={control} name="amountPaise" label={t('amount')} kind="rupees" flex={1} autoFocus />
        <FormTextField control={control} name="gstPaise" label={t('gstAmount')} kind="rupees" flex={1} />
      </Row>
      <CategoryFields form={form} />
      <SectionTitle title={t('paidBy')} />
      <PaymentModeTiles value={mode.value} onChange={mode.onChange} />
      <FormDateField control={control} name="date" label={t('date')} maxDate={today} />
      <FormTextField control={control} name="note" label={t('note')} isLast />
    </EditorScreen>
  );
}

export function NewExpenseScreen() {
  const { t } = useTranslation('expenses');
  return (
    <PermissionGate permission="manageExpenses" screenTitle={t('title')}>
      <ExpenseForm />
    </PermissionGate>
  );
}
