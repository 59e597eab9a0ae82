import { getPartyStatement, type PartyStatement } from '@pos/database';
import { formatCount, formatRupees, type DateRange, type Language } from '@pos/domain';
import { createStatementMessage, createStatementPage } from '@pos/formats';
import FileDown from 'lucide-react-native/icons/file-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useShop, useToday } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { useServices } from '../../services';
import { BottomSheet, Button, Card, QueryContent, Row, Skeleton, ValueRow } from '../../ui';
import { DateRangeChip, getPresetRange } from '../date-range';
import { MissingPhoneBanner } from './message-notice';
import { loadLetterhead } from './pdf-files';
import { SendMessageSheet } from './send-message-sheet';
import { useBillLanguage } from './use-bill-language';
import { useSharePdf } from './use-pdf-actions';

function StatementSummary({ statement }: { statement: PartyStatement }) {
  const { t } = useTranslation(['sharing', 'labels']);
  const { party, openingBalancePaise, entries, closingBalancePaise } = statement;
  return (
    <>
      <Card padding="lg" gap="sm">
        <ValueRow label={t('labels:statement.openingBalance')} valueText={formatRupees(openingBalancePaise)} />
        <ValueRow label={t('statement.entryCount')} valueText={formatCount(entries.length)} />
        <ValueRow
          label={t('labels:statement.closingBalance')}
          valueText={formatRupees(closingBalancePaise)}
          isEmphasized
        />
      </Card>
      {!party.phone && <MissingPhoneBanner party={party} />}
    </>
  );
}

/** A period that is still running ends today. */
function useStatement(partyId: string, period: DateRange) {
  const today = useToday();
  const range = period.startDate <= today && today < period.endDate ? { ...period, endDate: today } : period;
  return useDatabaseQuery(
    ['parties', 'statement', partyId, range],
    (executor) => getPartyStatement(executor, partyId, range),
    {
      keepsPreviousData: true,
    },
  );
}

function StatementSheet({ partyId, onClose }: { partyId: string; onClose: () => void }) {
  const { t } = useTranslation(['sharing', 'labels']);
  const { fileStore } = useServices();
  const shop = useShop();
  const billLanguage = useBillLanguage();
  const [period, setPeriod] = useState(getPresetRange('thisFinancialYear', useToday()));
  const query = useStatement(partyId, period);
  const statement = query.isPlaceholderData ? undefined : query.data;
  const sharePdf = useSharePdf();
  const messageSheet = useDisclosure();

  async function createPage(loadedStatement: PartyStatement, language: Language) {
    return createStatementPage(loadedStatement, await loadLetterhead(fileStore, shop, language));
  }

  if (statement && messageSheet.isOpen) {
    return (
      <SendMessageSheet
        title={t('statement.send')}
        recipient={statement.party}
        createText={(language) => createStatementMessage(statement, shop, language)}
        attachment={{ isDefault: true, createPage: (language) => createPage(statement, language) }}
        onClose={onClose}
      />
    );
  }
  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        flex={1}
        variant="tonal"
        label={t('sharePdf')}
        isDisabled={!statement}
        isLoading={sharePdf.isPending}
        onPress={() => statement && sharePdf.run(() => createPage(statement, billLanguage))}
      />
      <Button
        flex={1}
        icon={MessageCircle}
        label={t('send')}
        isDisabled={!statement?.party.phone}
        onPress={messageSheet.open}
      />
    </Row>
  );
  return (
    <BottomSheet
      title={t('labels:statement.title')}
      subtitle={query.data?.party.name}
      footer={footer}
      onClose={onClose}
    >
      <Row>
        <DateRangeChip value={period} onChange={setPeriod} />
      </Row>
      <QueryContent query={query} skeleton={<Skeleton height={112} />}>
        {(data) => <StatementSummary statement={data} />}
      </QueryContent>
    </BottomSheet>
  );
}

export function ShareStatementButton({ partyId }: { partyId: string }) {
  const { t } = useTranslation('sharing');
  const sheet = useDisclosure();
  return (
    <>
      <Button variant="text" icon={FileDown} label={t('statement.share')} onPress={sheet.open} />
      {sheet.isOpen && <StatementSheet partyId={partyId} onClose={sheet.close} />}
    </>
  );
}
