import {
  findCustomerToRemind,
  getReminderProgress,
  listOverdueCustomers,
  type NameCursor,
  type OverdueCustomer,
} from '@pos/database';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useDatabaseQuery, useDeviceContext, usePagedQuery, useToday } from '../../data';
import { ActionBar, AppBar, Button, EmptyState, PagedList, ProgressBar, Screen, Text } from '../../ui';
import { GatedRow, PermissionGate } from '../lock';
import { OverdueCustomerRow } from './overdue-customer-row';
import { ReminderSheet } from './reminder-sheet';

function ProgressFooter({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const { data: progress } = useDatabaseQuery(['parties', 'reminderProgress', today], (executor) =>
    getReminderProgress(executor, today),
  );
  if (!progress || progress.reachableCount === 0) return null;

  const count = progress.reachableCount - progress.remindedCount;
  const progressText = t('all.progress', progress);
  return (
    <ActionBar isStacked>
      <Text variant="label">{progressText}</Text>
      <ProgressBar color="success" label={progressText} fraction={progress.remindedCount / progress.reachableCount} />
      <Button
        icon={count > 0 ? MessageCircle : CircleCheck}
        label={count > 0 ? t('all.start', { count }) : t('all.finished')}
        isDisabled={count === 0}
        onPress={onStart}
      />
    </ActionBar>
  );
}

function OverdueCustomerList() {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const { executor } = useDeviceContext().database;
  const [selection, setSelection] = useState<{ customer: OverdueCustomer; isStepping: boolean } | null>(null);
  const query = usePagedQuery(['parties', 'overdue', today], (_, cursor: NameCursor | null) =>
    listOverdueCustomers(executor, today, cursor),
  );
  const selectNext = useAction((cursor: NameCursor | null) => findCustomerToRemind(executor, today, cursor), {
    onSuccess: (customer) => setSelection(customer && { customer, isStepping: true }),
  });

  return (
    <Screen header={<AppBar title={t('all.title')} />} footer={<ProgressFooter onStart={() => selectNext.run(null)} />}>
      <PagedList
        query={query}
        keyExtractor={(customer) => customer.id}
        renderItem={({ item: customer }) => (
          <OverdueCustomerRow customer={customer} onPress={() => setSelection({ customer, isStepping: false })} />
        )}
        emptyState={
          <EmptyState icon={CircleCheck} tone="success" title={t('all.emptyTitle')} message={t('all.emptyMessage')} />
        }
      />
      {selection && (
        <ReminderSheet
          target={{ partyId: selection.customer.id, documentId: null }}
          onNext={selection.isStepping ? () => selectNext.run(selection.customer) : undefined}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}

export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  return (
    <PermissionGate permission="sendReminders" screenTitle={t('title')}>
      <OverdueCustomerList />
    </PermissionGate>
  );
}

export function RemindersRow() {
  const { t } = useTranslation('reminders');
  return (
    <GatedRow
      permission="sendReminders"
      icon={BellRing}
      title={t('all.title')}
      onPress={() => router.navigate('/reminders')}
    />
  );
}
