import { Column, Skeleton, SkeletonCards, SkeletonGroup } from '../../ui';

const SALES_PANEL_HEIGHT = 266;

/** The panel's colour appears at once, so that the header does not grow when the figures arrive. */
export function TodaySkeleton() {
  return (
    <>
      <Column background="header" padding="lg" style={{ height: SALES_PANEL_HEIGHT }}>
        <SkeletonGroup>
          <Column gap="lg">
            <Skeleton width={160} height={48} color="headerVariant" />
            <Skeleton height={112} color="headerVariant" />
            <Skeleton height={38} color="headerVariant" />
          </Column>
        </SkeletonGroup>
      </Column>
      <SkeletonCards heights={[100, 196]} />
    </>
  );
}
