/** The letters for every phone of a shop but the first, whose series has none. */
export const SERIES_LETTERS = [...'BCDEFGHIJKLMNOPQRSTUVWXYZ'];
