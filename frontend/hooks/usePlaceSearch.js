import { useEffect, useEffectEvent, useState } from "react";
import { LIMITS, clipText, textLength } from "#rules";
import { searchPlaces } from "@/api/places";

const DEBOUNCE_MS = 250;
const MIN_LENGTH = 2;
const IDLE = { results: null, loading: false, error: null };

/**
 * `{results, loading, error}` for what is typed. `results` is null until there
 * is something to show, and the last ones stay while the next load.
 */
export default function usePlaceSearch(typed, near) {
  const query =
    textLength(typed) >= MIN_LENGTH
      ? clipText(typed.trim(), LIMITS.query.max)
      : "";
  const [answer, setAnswer] = useState(null);
  if (!query && answer) setAnswer(null);

  const search = useEffectEvent((signal) =>
    searchPlaces(query, near && { lat: near.lat, lng: near.lng }, signal).then(
      (results) => setAnswer({ query, results }),
      (error) => error.canceled || setAnswer({ query, error }),
    ),
  );

  useEffect(() => {
    if (!query) return undefined;
    const request = new AbortController();
    const timer = setTimeout(() => search(request.signal), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [query]);

  if (!query) return IDLE;
  const loading = answer?.query !== query;
  return {
    results: answer?.results ?? null,
    loading,
    error: (!loading && answer.error) || null,
  };
}
