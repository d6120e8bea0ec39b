import { createInterface } from "node:readline";
import { Writable } from "node:stream";

/** Asks questions on a terminal, or takes their answers from a pipe, a line each. */
export default function openTerminal() {
  const { stdin, stdout } = process;
  let isHidden = false;
  const echo = new Writable({
    write(typed, _encoding, done) {
      if (!isHidden) stdout.write(typed);
      done();
    },
  });
  const readline = createInterface({
    input: stdin,
    output: Object.assign(echo, { columns: stdout.columns }),
    terminal: Boolean(stdin.isTTY),
    // The up arrow would show the password.
    historySize: 0,
  }).on("SIGINT", () => process.kill(process.pid, "SIGINT"));
  const lines = readline[Symbol.asyncIterator]();

  async function nextLine(prompt, hidden) {
    readline.setPrompt(prompt);
    stdout.write(prompt);
    isHidden = hidden;
    const { value } = await lines.next();
    isHidden = false;
    if (hidden || !stdin.isTTY) stdout.write("\n");
    if (value === undefined && stdin.isTTY)
      throw new Error("\nSetup was stopped, and changed nothing.");
    return (hidden ? value : value?.trim()) ?? "";
  }

  return {
    /**
     * Gives `read(answer)`, an empty answer being `fallback`. When `read`
     * throws, a person is told why and asked again.
     */
    async ask(question, { fallback = "", read = String, hidden } = {}) {
      const shown = fallback && ` [${hidden ? "unchanged" : fallback}]`;
      for (;;) {
        const answer = await nextLine(`${question}${shown}: `, hidden);
        try {
          return read(answer || fallback);
        } catch (error) {
          if (!stdin.isTTY) throw error;
          stdout.write(`${error.message}\n`);
        }
      }
    },
    close: () => readline.close(),
  };
}
