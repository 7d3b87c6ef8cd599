interface Letter {
  text: string;
}

/** The same place in two readings of a line. One of them may have seen nothing there. */
type Pair<Ours, Theirs> = [Ours | undefined, Theirs | undefined];

const GAP_COST = 1;
const MISMATCH_COST = 1.2;

/** Lays two readings side by side, with the fewest edits. */
export function align<Ours extends Letter, Theirs extends Letter>(
  ours: Ours[],
  theirs: Theirs[],
  isAlike: (our: string, their: string) => boolean,
): Pair<Ours, Theirs>[] {
  const columns = theirs.length + 1;
  const costs = new Float64Array((ours.length + 1) * columns);

  /** The ways to arrive where `i` of ours and `j` of theirs are used up. */
  function ways(i: number, j: number) {
    const [our, their] = [ours[i - 1], theirs[j - 1]];
    const before = (back: number) => costs[i * columns + j - back] ?? 0;
    return {
      both:
        our && their
          ? before(columns + 1) + (isAlike(our.text, their.text) ? 0 : MISMATCH_COST)
          : Infinity,
      oursOnly: our ? before(columns) + GAP_COST : Infinity,
      theirsOnly: their ? before(1) + GAP_COST : Infinity,
    };
  }

  for (let cell = 1; cell < costs.length; cell++) {
    const { both, oursOnly, theirsOnly } = ways(Math.floor(cell / columns), cell % columns);
    costs[cell] = Math.min(both, oursOnly, theirsOnly);
  }

  const pairs: Pair<Ours, Theirs>[] = [];
  for (let [i, j] = [ours.length, theirs.length]; i > 0 || j > 0;) {
    const { both, oursOnly, theirsOnly } = ways(i, j);
    if (both <= oursOnly && both <= theirsOnly) {
      pairs.push([ours[--i], theirs[--j]]);
    } else {
      pairs.push(oursOnly <= theirsOnly ? [ours[--i], undefined] : [undefined, theirs[--j]]);
    }
  }
  return pairs.reverse();
}
