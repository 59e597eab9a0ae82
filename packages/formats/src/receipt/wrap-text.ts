/** Returns the columns that `text` takes. A mark above or below a letter takes none. */
export function countColumns(text: string): number {
  return [...text.replace(/\p{Mn}/gu, '')].length;
}

function splitLongWord(word: string, columnCount: number): string[] {
  const parts: string[] = [];
  let part = '';
  for (const cluster of word.match(/.\p{M}*/gu) ?? []) {
    if (part !== '' && countColumns(part + cluster) > columnCount) {
      parts.push(part);
      part = '';
    }
    part += cluster;
  }
  return [...parts, part];
}

/** Breaks `text` into lines of at most `columnCount`. Control characters count as spaces and never reach a printer. */
export function wrapText(text: string, columnCount: number): string[] {
  const words = text.match(/[^\s\p{Cc}]+/gu) ?? [];
  const lines: string[] = [];
  for (const word of words.flatMap((longWord) => splitLongWord(longWord, columnCount))) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && countColumns(extendedLine) <= columnCount) lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}
