import type { Permission } from '@pos/domain';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../data';
import { Column, OptionTile, Row, SPACING, type IconComponent } from '../../ui';
import { LockIcon } from './lock-icon';

interface GatedTileProps {
  permission: Permission;
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

/** A tile that opens a gated screen. Without `permission`, it has a lock in its corner. */
export function GatedTile({ permission, ...tileProps }: GatedTileProps) {
  const isAllowed = usePermission(permission);
  return (
    <Row flex={1} style={styles.frame}>
      <OptionTile layout="stacked" {...tileProps} />
      {!isAllowed && (
        <Column style={styles.lock}>
          <LockIcon />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
  lock: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, pointerEvents: 'none' },
});
