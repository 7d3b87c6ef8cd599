import { createHash } from 'node:crypto';

/** The same seed gives the same throws. */
export function diceFor(seed: string) {
  let throws = 0;
  const fraction = () =>
    createHash('sha1').update(`${seed} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    below,
    chance: (odds: number) => fraction() < odds,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
    /** A text that no other write has. */
    words: () => `${seed} #${throws++}`,
  };
}
