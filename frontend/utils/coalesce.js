/**
 * Wraps an async job so that one run is in flight and at most one waits. Each
 * caller gets the outcome of a run that began after its call.
 */
export default function coalesce(job) {
  let running = Promise.resolve();
  let waiting = null;
  const start = () => {
    waiting = null;
    running = job();
    return running;
  };
  return () => (waiting ??= running.then(start, start));
}
