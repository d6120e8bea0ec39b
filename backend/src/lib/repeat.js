/**
 * Runs a job now, and again `everyMs` after each run ends, whether or not it
 * failed. Returns a function that stops it and resolves when no run is left.
 */
export default function repeat({ name, everyMs, run }, logger) {
  let timer;
  let running;
  let stopped = false;
  function runOnce() {
    running = run()
      .catch((error) => logger.warn(`${name} failed`, { error: error.message }))
      .then(() => {
        if (!stopped) timer = setTimeout(runOnce, everyMs);
      });
  }
  runOnce();
  return () => {
    stopped = true;
    clearTimeout(timer);
    return running;
  };
}
