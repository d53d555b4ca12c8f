/** Text that a spreadsheet would run, and text that would look as if it had been guarded. */
const NEEDS_GUARD = /^'*\s*[=+\-@]|^'*[\t\r]/;

/** A leading apostrophe makes a spreadsheet treat a cell as text. */
export const guardText = (text: string) => (NEEDS_GUARD.test(text) ? `'${text}` : text);

export const unguardText = (cell: string) =>
  cell[0] === "'" && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
