import type { Permission } from '@pos/domain';
import { usePermission } from '../../data';
import { ListRow, Row, type ListRowProps } from '../../ui';
import { LockIcon } from './lock-icon';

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
          <LockIcon />
        </Row>
      }
    />
  );
}
