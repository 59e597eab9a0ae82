import { DRAFT_TYPES, NOTE_TYPES } from '@pos/domain';
import { NewDraftScreen } from './draft/draft-screens';
import { NewNoteScreen } from './note/note-screens';

export type NewDocumentParams = { type?: string; partyId?: string; billId?: string; searchText?: string };

/** An unknown `type` starts an invoice. */
export function NewDocumentScreen({ type, partyId, billId, searchText }: NewDocumentParams) {
  const noteType = NOTE_TYPES.find((candidate) => candidate === type);
  if (noteType) return <NewNoteScreen type={noteType} billId={billId} searchText={searchText} />;
  return (
    <NewDraftScreen type={DRAFT_TYPES.find((candidate) => candidate === type) ?? 'invoice'} partyId={partyId ?? null} />
  );
}
