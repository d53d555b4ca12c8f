/** A run of rules text, or what stood between one symbol's braces. */
export interface TextPiece {
  kind: 'words' | 'reminder' | 'symbol';
  text: string;
}

const SYMBOL = /\{([^{}]+)\}/;

/** `{2}{W/U}` as `2` and `W/U`. */
export const symbolsOf = (cost: string): string[] => cost.match(/[^{}]+(?=\})/g) ?? [];

/** Rules text in the pieces that are drawn differently. Reminder text keeps its brackets. */
export const piecesOf = (text: string): TextPiece[] =>
  text.split(/(\([^()]*\))/).flatMap((run, runAt) =>
    run
      .split(SYMBOL)
      .map((piece, at): TextPiece => {
        if (at % 2 === 1) return {kind: 'symbol', text: piece};
        return {kind: runAt % 2 === 1 ? 'reminder' : 'words', text: piece};
      })
      .filter(piece => piece.text !== ''),
  );
