import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import { Column, Row } from '../primitives/layout';
import { RADII, type ColorName } from '../theme/tokens';

// Most queries finish sooner, and a skeleton would only flicker.
const SKELETON_DELAY_MS = 150;
const TITLE_WIDTHS = ['70%', '55%', '80%', '60%', '72%', '50%'] as const;

export function Skeleton({
  width,
  height,
  color = 'surfaceVariant',
}: {
  width: DimensionValue;
  height: number;
  color?: ColorName;
}) {
  return <Column background={color} style={{ width, height, borderRadius: RADII.badge }} />;
}

export function SkeletonList() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  if (!isVisible) return null;

  return (
    <Column accessible role="progressbar" aria-label={t('loading')} flex={1} style={{ overflow: 'hidden' }}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Row key={titleWidth} gap="md" paddingX="lg" paddingY="md">
          <Skeleton width={40} height={40} />
          <Column flex={1} gap="sm">
            <Skeleton width={titleWidth} height={14} />
            <Skeleton width="40%" height={12} />
          </Column>
          <Skeleton width={56} height={14} />
        </Row>
      ))}
    </Column>
  );
}
