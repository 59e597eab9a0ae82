import { getDocumentDetail, type DocumentDetail } from '@pos/database';
import { getDocumentTitle, isSaleType } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDatabaseQuery } from '../../../data';
import { ActionBar, AppBar, Column, Divider, QueryScreen, Row, Screen } from '../../../ui';
import { useFormatListDate } from '../../date-range';
import { TotalsSummary } from '../../line-items';
import { PermissionGate } from '../../lock';
import { usePrintAndShareActions } from '../../receipt';
import { DocumentSyncRow } from '../../sync';
import { LinesHeader, LineSummary } from '../line-summary';
import { AmountSummary } from './amount-summary';
import { DetailsSection, LinkedSection, PartySection, PaymentsSection } from './detail-sections';
import { DocumentMenu } from './document-menu';
import { DocumentSkeleton } from './document-skeleton';
import { MainActions } from './main-actions';

function DocumentView({ detail }: { detail: DocumentDetail }) {
  const { t } = useTranslation(['documents', 'labels']);
  const formatListDate = useFormatListDate();
  const { document } = detail;
  const isActive = !detail.summary.isCancelled;
  const { actions, sheets } = usePrintAndShareActions(document.id);
  const typeText =
    document.type === 'invoice' ? t(`labels:titles.${getDocumentTitle(document)}`) : t(`types.${document.type}`);
  const header = (
    <AppBar
      title={document.number}
      subtitle={`${formatListDate(document.date)} · ${typeText}`}
      actions={actions}
      menu={isActive && <DocumentMenu detail={detail} />}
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
        <Divider />
        <DocumentSyncRow documentId={document.id} />
      </ScrollView>
      {sheets}
    </Screen>
  );
}

export function DocumentScreen({ documentId }: { documentId: string }) {
  const { t } = useTranslation('documents');
  const query = useDatabaseQuery(['documents', 'detail', documentId], (executor) =>
    getDocumentDetail(executor, documentId),
  );
  return (
    <QueryScreen title={t('title')} skeleton={<DocumentSkeleton />} query={query}>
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
