import { useDisclosure } from '../../lib/use-disclosure';
import { DiscardSheet } from './discard-sheet';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

interface BottomSheetProps extends Omit<SheetFrameProps, 'confirmClose'> {
  hasUnsavedChanges?: boolean;
}

/** Opens when it mounts. With `hasUnsavedChanges`, it asks before it closes. */
export function BottomSheet({ hasUnsavedChanges, ...props }: BottomSheetProps) {
  const discardSheet = useDisclosure();
  return (
    <>
      <SheetFrame
        isPersistent={hasUnsavedChanges}
        confirmClose={hasUnsavedChanges ? discardSheet.open : undefined}
        {...props}
      />
      {discardSheet.isOpen && <DiscardSheet onConfirm={props.onClose} onClose={discardSheet.close} />}
    </>
  );
}
