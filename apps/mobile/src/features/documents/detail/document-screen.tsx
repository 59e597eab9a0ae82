import { getDocumentDetail, type DocumentDetail } from '@pos/database';
import { formatDate, getDocumentTitle, isSaleType } from '@pos/domain';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDatabaseQuery } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { ActionBar, AppBar, Column, Divider, QueryScreen, Row, Screen } from '../../../ui';
import { TotalsSummary } from '../../line-items';
import { PermissionGate } from '../../lock';
import { LinesHeader, LineSummary } from '../line-summary';
import { AmountSummary } from './amount-summary';
import { DetailsSection, LinkedSection, PartySection, PaymentsSection } from './detail-sections';
import { DocumentMenu } from './document-menu';
import { MainActions } from './main-actions';

function DocumentView({ detail }: { detail: DocumentDetail }) {
  const { t } = useTranslation(['documents', 'labels']);
  const language = useLanguage();
  const { document } = detail;
  const isActive = !detail.summary.isCancelled;
  const header = (
    <AppBar
      title={document.number}
      subtitle={`${t(`labels:titles.${getDocumentTitle(document)}`)} · ${formatDate(document.date, language)}`}
      actions={
        isActive
          ? [{ icon: ReceiptText, label: t('detail.receipt'), onPress: () => router.push(`/receipt/${document.id}`) }]
          : []
      }
      trailing={isActive && <DocumentMenu document={document} />}
    />
  );
  const footer = isActive && (
    <ActionBar>
      <MainActions detail={detail} />
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollView>
        <AmountSummary detail={detail} />
        <Divider />
        <PartySection party={document.party} />
        <LinesHeader lines={document.lines} />
        <Column gap="md" paddingX="lg" paddingY="md">
          {document.lines.map((line) => (
            <Row key={line.id} accessible>
              <LineSummary line={line} />
            </Row>
          ))}
        </Column>
        <TotalsSummary lines={document.lines} totals={document.totals} shopStateCode={document.shop.stateCode} />
        <Divider />
        <PaymentsSection payments={detail.payments} />
        <LinkedSection summaries={detail.linkedDocuments} />
        <DetailsSection document={document} />
      </ScrollView>
    </Screen>
  );
}

export function DocumentScreen({ documentId }: { documentId: string }) {
  const { t } = useTranslation('documents');
  const query = useDatabaseQuery(['documents', 'detail', documentId], (executor) =>
    getDocumentDetail(executor, documentId),
  );
  return (
    <QueryScreen title={t('title')} query={query}>
      {(detail) => {
        const view = <DocumentView detail={detail} />;
        if (isSaleType(detail.document.type)) return view;
        return (
          <PermissionGate permission="managePurchases" screenTitle={detail.document.number}>
            {view}
          </PermissionGate>
        );
      }}
    </QueryScreen>
  );
}
