import { Column, Row, Skeleton, SkeletonGroup } from '../../../ui';
import { useColumnCount } from './use-column-count';

const ROW_COUNT = 4;

export function GridSkeleton() {
  const columnCount = useColumnCount();
  return (
    <SkeletonGroup>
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
