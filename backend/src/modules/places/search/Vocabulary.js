import { indexAtMost } from "#rules";

/** The text index keeps prefixes up to this long; longer ones are spelt out here. */
export const INDEXED_PREFIX = 3;
const MOST_COMPLETIONS = 12;
const LETTERS = "abcdefghijklmnopqrstuvwxyz";

/** Every word in the place index, to complete and to correct what is typed. */
export default class Vocabulary {
  #counts;
  #sorted;

  /** @param rows `[word, count]` pairs */
  constructor(rows) {
    this.#counts = new Map(rows);
    this.#sorted = [...this.#counts.keys()].sort();
  }

  has(word) {
    return this.#counts.has(word);
  }

  /** The commonest longer words that begin with `prefix`. */
  completionsOf(prefix) {
    const found = this.#sorted
      .slice(
        indexAtMost(this.#sorted, prefix),
        indexAtMost(this.#sorted, `${prefix}\uffff`) + 1,
      )
      .filter((word) => word !== prefix && word.startsWith(prefix));
    return found
      .sort((a, b) => this.#counts.get(b) - this.#counts.get(a))
      .slice(0, MOST_COMPLETIONS);
  }

  /** Words one slip away: a letter dropped, added, changed or swapped. */
  correctionsOf(word) {
    if (!/^[a-z]{3,24}$/.test(word)) return [];
    const found = new Set();
    const offer = (guess) =>
      guess !== word && this.has(guess) && found.add(guess);
    for (let i = 0; i <= word.length; i++) {
      const [head, tail] = [word.slice(0, i), word.slice(i)];
      const rest = tail.slice(1);
      if (word.length > 3) offer(head + rest);
      if (rest) offer(head + rest[0] + tail[0] + rest.slice(1));
      for (const letter of LETTERS) {
        offer(head + letter + tail);
        if (tail && word.length > 3) offer(head + letter + rest);
      }
    }
    return [...found];
  }
}
