import { Column, Divider, Skeleton, SkeletonGroup, SkeletonRows } from '../../../ui';

export function DocumentSkeleton() {
  return (
    <SkeletonGroup>
      <Column gap="sm" padding="lg">
        <Skeleton width={88} height={14} />
        <Skeleton width={160} height={40} />
      </Column>
      <Divider />
      <SkeletonRows rowCount={5} />
    </SkeletonGroup>
  );
}
