export type PartyErrorDetails =
  { code: 'duplicatePhone'; partyName: string } | { code: 'partyTypeMismatch'; partyName: string };
