/** Picks from a list by chance, the same way each time for a seed. */
export function chanceFrom(seed: number) {
  let state = seed * 7919;
  return <T>(choices: readonly T[]): T => {
    state = (state * 48271) % 2147483647;
    return choices[state % choices.length];
  };
}
