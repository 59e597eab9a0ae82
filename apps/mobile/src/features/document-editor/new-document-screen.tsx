import { DRAFT_TYPES, NOTE_TYPES } from '@pos/domain';
import { NewDraftScreen } from './draft/draft-screens';
import { NewNoteScreen } from './note/note-screens';

/** An unknown `type` starts an invoice. */
export function NewDocumentScreen({ type, partyId, billId }: { type?: string; partyId?: string; billId?: string }) {
  const noteType = NOTE_TYPES.find((candidate) => candidate === type);
  if (noteType) return <NewNoteScreen type={noteType} billId={billId} />;
  return (
    <NewDraftScreen type={DRAFT_TYPES.find((candidate) => candidate === type) ?? 'invoice'} partyId={partyId ?? null} />
  );
}
