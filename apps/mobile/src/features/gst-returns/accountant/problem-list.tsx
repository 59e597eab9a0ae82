import { MAX_PROBLEM_COUNT_PER_CHECK } from '@pos/database';
import { formatPercent, groupItems, type DateRange, type FilingProblem } from '@pos/domain';
import { REPORT_LABELS } from '@pos/formats';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { Banner, IconTile, ListRow, RowCard, Text, type ListRowProps } from '../../../ui';
import { openReportLink } from '../../reports';

function useProblemRowProps(problem: FilingProblem, range: DateRange): ListRowProps {
  const { t } = useTranslation('gstReturns', { keyPrefix: 'problems' });
  const customItemsName = REPORT_LABELS[useLanguage()].nullCells.itemName;
  switch (problem.type) {
    case 'missingGstin':
      return {
        title: t('missingGstin'),
        subtitle: t('missingGstinHint'),
        onPress: () => router.push('/settings/shop'),
      };
    case 'missingHsn': {
      const { itemName, productId } = problem;
      if (itemName !== null)
        return { title: itemName, subtitle: t('missingHsn'), onPress: () => router.push(`/product/${productId}`) };
      return {
        title: customItemsName,
        subtitle: t('missingCustomHsn'),
        onPress: () => openReportLink({ type: 'lines', filter: { productId, hsn: '' } }, range),
      };
    }
    case 'withdrawnRate': {
      const { itemName, productId, gstRateBasisPoints } = problem;
      return {
        title: itemName ?? customItemsName,
        subtitle: t('withdrawnRate', { rateText: formatPercent(gstRateBasisPoints) }),
        onPress: () => openReportLink({ type: 'lines', filter: { productId, gstRateBasisPoints } }, range),
      };
    }
    case 'numberGap':
      return {
        title: t('numberGap', { count: problem.missingCount, number: problem.number }),
        subtitle: t('numberGapHint'),
        onPress: () => router.push('/settings/numbering'),
      };
    case 'repeatedNumber':
      return {
        title: t('repeatedNumber', { number: problem.number }),
        subtitle: t('repeatedNumberHint'),
        onPress: () => router.push(`/document/${problem.documentId}`),
      };
  }
}

function ProblemRow({ problem, range }: { problem: FilingProblem; range: DateRange }) {
  return (
    <ListRow
      leading={<IconTile icon={TriangleAlert} tone="warning" />}
      hasChevron
      {...useProblemRowProps(problem, range)}
    />
  );
}

export function ProblemList({ problems, range }: { problems: FilingProblem[]; range: DateRange }) {
  const { t } = useTranslation('gstReturns');
  if (problems.length === 0) return <Banner tone="success" icon={CircleCheck} message={t('accountant.allClear')} />;
  const mayHaveMore = groupItems(problems, (problem) => problem.type).some(
    (group) => group.length === MAX_PROBLEM_COUNT_PER_CHECK,
  );
  return (
    <>
      <RowCard>
        {problems.map((problem, index) => (
          <ProblemRow key={index} problem={problem} range={range} />
        ))}
      </RowCard>
      {mayHaveMore && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('accountant.moreProblems', { count: MAX_PROBLEM_COUNT_PER_CHECK })}
        </Text>
      )}
    </>
  );
}
