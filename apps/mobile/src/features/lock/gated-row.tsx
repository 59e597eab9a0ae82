import type { Permission } from '@pos/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { usePermission } from '../../data';
import { Icon, ListRow, Row, type ListRowProps } from '../../ui';

/** A row that opens a gated screen. Without `permission`, a lock replaces its value and chevron. */
export function GatedRow({ permission, valueText, ...props }: ListRowProps & { permission: Permission }) {
  return usePermission(permission) ? (
    <ListRow hasChevron valueText={valueText} {...props} />
  ) : (
    <ListRow
      {...props}
      trailing={
        <Row gap="sm">
          {props.trailing}
          <Icon icon={LockKeyhole} size={18} color="onSurfaceVariant" />
        </Row>
      }
    />
  );
}
