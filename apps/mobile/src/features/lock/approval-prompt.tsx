import { hasPermission } from '@pos/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useStaffList, type ApprovalRequest } from '../../data';
import { BottomSheet, IconTile } from '../../ui';
import { PinPad } from './pin-pad';
import { StaffPicker } from './staff-picker';

function ApprovalSheet({ permission, resolve }: ApprovalRequest) {
  const { t } = useTranslation('lock');
  const approvers = useStaffList().filter((member) => hasPermission(member, permission));
  const [selectedId, setSelectedId] = useState<string>();
  const approver = approvers.find((member) => member.id === selectedId) ?? approvers[0];
  return (
    <BottomSheet
      title={t('approvalTitle')}
      subtitle={t(`permissions.${permission}`)}
      leading={<IconTile icon={LockKeyhole} size={48} />}
      onClose={() => resolve(null)}
    >
      {approver && approvers.length > 1 && (
        <StaffPicker staffList={approvers} selectedId={approver.id} onSelect={setSelectedId} />
      )}
      {approver && <PinPad key={approver.id} staff={approver} onVerified={resolve} />}
    </BottomSheet>
  );
}

/** Takes an authorized person's PIN when a command lacks a permission. The current user stays signed in. */
export function ApprovalPrompt() {
  const request = useSession((session) => session.approvalRequest);
  return request && <ApprovalSheet key={request.permission} {...request} />;
}
