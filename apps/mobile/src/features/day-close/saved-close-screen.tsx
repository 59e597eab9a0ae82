import { getDayClose, PAPER_WIDTH_SETTING } from '@pos/database';
import { formatRupees, type DayCloseEvent } from '@pos/domain';
import { createDayCloseReceipt, createReceiptPage, formatDateAndTime, type PaperWidth } from '@pos/formats';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useSetting, useShop, useStaffList } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import {
  ActionBar,
  AppBar,
  Button,
  Card,
  Column,
  Divider,
  getMaxFontScale,
  IconTile,
  QueryScreen,
  Row,
  Screen,
  ScrollContent,
  SectionTitle,
  SkeletonCards,
  Text,
  ValueRow,
} from '../../ui';
import { PermissionGate, useStaffName } from '../lock';
import { useIsPrinting, usePrintReceipt } from '../printing';
import { useSharePdf } from '../sharing';
import { CashCard, useCashResult } from './cash-card';
import { TotalsSections } from './totals-sections';

function OutputBar({ close, name }: { close: DayCloseEvent; name: string }) {
  const { t } = useTranslation('dayClose');
  const options = { shopName: useShop().name, staffList: useStaffList(), language: useLanguage() };
  const currentPaperWidth = useSetting(PAPER_WIDTH_SETTING);
  const printReceipt = usePrintReceipt();
  const isPrinting = useIsPrinting(name);
  const sharePdf = useSharePdf();
  const createReceipt = (paperWidth: PaperWidth) => createDayCloseReceipt(close, { ...options, paperWidth });
  return (
    <ActionBar>
      <Button
        variant="tonal"
        icon={Share2}
        label={t('sharePdf')}
        isLoading={sharePdf.isPending}
        onPress={() => sharePdf.run(() => createReceiptPage(createReceipt(currentPaperWidth), name))}
      />
      <Button
        flex={1}
        icon={Printer}
        label={t('print')}
        isLoading={isPrinting}
        onPress={() => printReceipt({ name, createReceipt, savedMessage: t('saved') })}
      />
    </ActionBar>
  );
}

function ResultCard({ close: { details, createdAt, staffId } }: { close: DayCloseEvent }) {
  const { t } = useTranslation('dayClose');
  const language = useLanguage();
  const getStaffName = useStaffName();
  const { text, tone, icon } = useCashResult(details);
  return (
    <Card padding="lg" gap="sm">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={48} />
        <Column flex={1}>
          <Text role="heading" variant="titleLarge" color={tone} maxFontSizeMultiplier={getMaxFontScale(text)}>
            {text}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
            {`${t('closedBy')}: ${getStaffName(staffId)}`}
          </Text>
        </Column>
      </Row>
      {details.note !== '' && <Text>{details.note}</Text>}
      <Divider />
      <ValueRow label={t('from')} valueText={formatDateAndTime(details.startedAt, language)} />
      <ValueRow label={t('to')} valueText={formatDateAndTime(createdAt, language)} />
    </Card>
  );
}

function SavedClose({ close }: { close: DayCloseEvent }) {
  const { t } = useTranslation('dayClose');
  const { closeNumber, openingCashPaise, countedCashPaise, totals } = close.details;
  const title = t('numberedTitle', { closeNumber });
  return (
    <Screen header={<AppBar title={title} />} background="background" footer={<OutputBar close={close} name={title} />}>
      <ScrollContent>
        <ResultCard close={close} />
        <Column gap="sm">
          <SectionTitle title={t('cashDrawer')} />
          <CashCard openingCashPaise={openingCashPaise} totals={totals}>
            <ValueRow isEmphasized label={t('countedCash')} valueText={formatRupees(countedCashPaise)} />
          </CashCard>
        </Column>
        <TotalsSections totals={totals} />
      </ScrollContent>
    </Screen>
  );
}

export function SavedCloseScreen({ closeId }: { closeId: string }) {
  const { t } = useTranslation('dayClose');
  const query = useDatabaseQuery(['events', 'dayClose', closeId], (executor) => getDayClose(executor, closeId));
  return (
    <PermissionGate permission="viewReports" screenTitle={t('title')}>
      <QueryScreen
        title={t('title')}
        background="background"
        skeleton={<SkeletonCards heights={[152, 204, 204]} />}
        query={query}
      >
        {(close) => <SavedClose close={close} />}
      </QueryScreen>
    </PermissionGate>
  );
}
