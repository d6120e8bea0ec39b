import { useEffect, useEffectEvent, useState } from "react";

const NOTHING = { key: null, value: null, error: null };

/**
 * The server's answer to a request: `{value, error, isCurrent, retry}`. `body`
 * is null while there is nothing to ask, and `find(body, signal)` asks. The last
 * `value` stays while the next loads, until the caller is no longer `isOpen`.
 * `covers(value)` may say that the last answer holds for this request too.
 */
export default function useAnswer(find, body, { isOpen, covers, delayMs = 0 }) {
  const [found, setFound] = useState(NOTHING);
  if (!isOpen && found !== NOTHING) setFound(NOTHING);

  const key = isOpen && body ? JSON.stringify(body) : null;
  const isAnswered =
    (key !== null && found.key === key) ||
    Boolean(found.value && covers?.(found.value));
  const wanted = isAnswered ? null : key;

  const ask = useEffectEvent((signal) => {
    const keep = (outcome) =>
      signal.aborted || setFound({ ...NOTHING, key, ...outcome });
    find(body, signal).then(
      (value) => keep({ value }),
      (error) => keep({ error }),
    );
  });

  useEffect(() => {
    if (wanted === null) return undefined;
    const control = new AbortController();
    const timer = setTimeout(() => ask(control.signal), delayMs);
    return () => {
      clearTimeout(timer);
      control.abort();
    };
  }, [wanted, delayMs]);

  return {
    value: found.value,
    error: isAnswered ? found.error : null,
    isCurrent: isAnswered,
    retry: () => setFound(NOTHING),
  };
}
