import { useDisclosure } from '../../lib/use-disclosure';
import { DiscardSheet } from './discard-sheet';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

/** Opens when it mounts. Android back closes it, after a question when it has unsaved changes. */
export function BottomSheet(props: Omit<SheetFrameProps, 'onAndroidBack'>) {
  const discardSheet = useDisclosure();
  return (
    <>
      <SheetFrame onAndroidBack={props.hasUnsavedChanges ? discardSheet.open : props.onClose} {...props} />
      {discardSheet.isOpen && <DiscardSheet onConfirm={props.onClose} onClose={discardSheet.close} />}
    </>
  );
}
