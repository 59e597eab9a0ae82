import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import { Column, Divider, Row } from '../primitives/layout';
import { CONTENT_STYLE } from '../screens/scroll-content';
import { RADII, TYPOGRAPHY, type ColorName } from '../theme/tokens';

// Most queries finish sooner, and a skeleton would only flicker.
const SKELETON_DELAY_MS = 150;
const TITLE_WIDTHS = ['70%', '55%', '80%', '60%', '72%', '50%', '66%', '58%'] as const;
const FIELD_COUNT = 5;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  color?: ColorName;
}

export function Skeleton({ width = '100%', height, color = 'surfaceVariant' }: SkeletonProps) {
  const borderRadius = height > TYPOGRAPHY.headline.lineHeight ? RADII.control : RADII.badge;
  return <Column background={color} style={{ width, height, borderRadius }} />;
}

/** Shows its skeletons after a delay, as one element for screen readers. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isVisible) return null;
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} style={{ flexShrink: 1, overflow: 'hidden' }}>
      {children}
    </Column>
  );
}

export function SkeletonRows({ rowCount }: { rowCount?: number }) {
  return TITLE_WIDTHS.slice(0, rowCount).map((titleWidth, index) => (
    <Column key={titleWidth}>
      {index > 0 && <Divider inset="lg" />}
      <Row gap="md" paddingX="lg" paddingY="md">
        <Skeleton width={40} height={40} />
        <Column flex={1} gap="sm">
          <Skeleton width={titleWidth} height={14} />
          <Skeleton width="40%" height={12} />
        </Column>
        <Column align="flex-end" gap="sm">
          <Skeleton width={60} height={14} />
          <Skeleton width={44} height={18} />
        </Column>
      </Row>
    </Column>
  ));
}

export function SkeletonList({ rowCount }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <SkeletonRows rowCount={rowCount} />
    </SkeletonGroup>
  );
}

export function SkeletonForm() {
  return (
    <SkeletonGroup>
      <Column style={CONTENT_STYLE}>
        {Array.from({ length: FIELD_COUNT }, (_, index) => (
          <Skeleton key={index} height={56} />
        ))}
      </Column>
    </SkeletonGroup>
  );
}

/** Stands in for cards of the given `heights` on the `background` colour. */
export function SkeletonCards({ heights }: { heights: number[] }) {
  return (
    <SkeletonGroup>
      <Column style={CONTENT_STYLE}>
        {heights.map((height, index) => (
          <Skeleton key={index} height={height} color="outlineVariant" />
        ))}
      </Column>
    </SkeletonGroup>
  );
}
