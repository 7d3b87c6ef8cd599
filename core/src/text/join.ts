type Piece = string | 0 | false | null | undefined;

/** Leaves out the pieces that are empty. */
export const joinFilled = (pieces: readonly Piece[], separator: string) =>
  pieces.filter(Boolean).join(separator);

/** "J-0042 · Grace Lee" */
export const joinFacts = (facts: readonly Piece[]) => joinFilled(facts, ' · ');
