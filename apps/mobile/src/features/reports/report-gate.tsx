import type { Permission } from '@pos/domain';
import type { ComponentProps } from 'react';
import { PermissionGate } from '../lock';
import { SummaryGate } from '../summaries';

interface ReportGateProps extends ComponentProps<typeof SummaryGate> {
  /** Needed in addition to `viewReports`. */
  permission?: Permission;
}

/** Wraps every report screen: it checks the permissions, then shows progress while many new bills are summed. */
export function ReportGate({ permission = 'viewReports', ...props }: ReportGateProps) {
  return (
    <PermissionGate permission="viewReports" screenTitle={props.title}>
      <PermissionGate permission={permission} screenTitle={props.title}>
        <SummaryGate {...props} />
      </PermissionGate>
    </PermissionGate>
  );
}
