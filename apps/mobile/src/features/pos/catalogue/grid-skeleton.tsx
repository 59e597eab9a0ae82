import { Column, Row, Skeleton, SkeletonGroup } from '../../../ui';
import { useColumnCount } from './use-column-count';

const ROW_COUNT = 4;

export function GridSkeleton({ hasChipRow }: { hasChipRow?: boolean }) {
  const columnCount = useColumnCount();
  return (
    <SkeletonGroup>
      {hasChipRow && (
        <Column paddingX="lg" style={{ paddingVertical: 10 }}>
          <Skeleton height={36} color="outlineVariant" />
        </Column>
      )}
      <Row paddingX="md" style={{ flexWrap: 'wrap' }}>
        {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
          <Column key={index} padding="xs" style={{ width: `${Math.floor(100 / columnCount)}%` }}>
            <Skeleton height={136} color="outlineVariant" />
          </Column>
        ))}
      </Row>
    </SkeletonGroup>
  );
}
