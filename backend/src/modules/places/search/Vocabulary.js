/** The text index keeps prefixes up to this long; longer ones are spelt out here. */
export const INDEXED_PREFIX = 3;
const MOST_COMPLETIONS = 12;
const LETTERS = "abcdefghijklmnopqrstuvwxyz";

/** Every word in the place index, to complete and to correct what is typed. */
export default class Vocabulary {
  #db;
  #completions;
  #loaded;

  constructor(db) {
    this.#db = db;
    this.#completions = db
      .prepare(
        `SELECT word FROM words WHERE word > ? AND word < ?
         ORDER BY count DESC, word LIMIT ${MOST_COMPLETIONS}`,
      )
      .pluck();
  }

  // Correcting one word tries hundreds, which is quick only in memory.
  has(word) {
    this.#loaded ??= new Set(
      this.#db.prepare("SELECT word FROM words").pluck().iterate(),
    );
    return this.#loaded.has(word);
  }

  /** The commonest longer words that begin with `prefix`. */
  completionsOf(prefix) {
    return this.#completions.all(prefix, `${prefix}~`);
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
