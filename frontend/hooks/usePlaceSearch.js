import { useEffect, useEffectEvent, useState } from "react";
import { clipQuery, textLength } from "#rules";
import { searchPlaces } from "@/api/places";

const DEBOUNCE_MS = 250;
const MIN_LENGTH = 2;

const queryOf = (typed) =>
  textLength(typed) >= MIN_LENGTH ? clipQuery(typed.trim()) : "";

const ledBy = (kinds, places) => [
  ...kinds.flatMap((kind) => places.filter((place) => place.kind === kind)),
  ...places.filter(({ kind }) => !kinds.includes(kind)),
];

/**
 * `{results, loading, error, submit, retry, marked, mark, choose}` for what is
 * typed. `results` is null until there is something to show, and the last ones
 * stay while the next load. Those of any `leadingKinds` come first.
 *
 * `submit` gives `onPick` the best match, once it is in for that text. Arrow keys
 * `mark(step)` another, whose index is then `marked`. An `error` may ask which
 * place a link means, and `choose` answers it.
 */
export default function usePlaceSearch(typed, near, onPick, leadingKinds = []) {
  const query = queryOf(typed);
  const [answer, setAnswer] = useState(null);
  const [submitted, setSubmitted] = useState(null);
  const [chosen, setChosen] = useState(null);
  if (chosen && chosen.query !== query) setChosen(null);
  if (!query && answer) setAnswer(null);
  if (submitted !== null && submitted !== query) setSubmitted(null);

  const isAnswered = answer?.query === query;
  const loading = Boolean(query) && !isAnswered;

  const hear = useEffectEvent((outcome) => {
    setAnswer(outcome);
    setSubmitted(null);
    const best = outcome.query === submitted && outcome.results?.[0];
    if (best) onPick(best);
  });

  const search = useEffectEvent((signal) => {
    const keep = (outcome) => signal.aborted || hear({ query, ...outcome });
    const params = {
      ...(near && { lat: near.lat, lng: near.lng }),
      ...(chosen && { answers: chosen.answers.join() }),
    };
    searchPlaces(query, params, signal).then(
      (results) => keep({ results: ledBy(leadingKinds, results) }),
      (error) => keep({ error }),
    );
  });

  useEffect(() => {
    if (!loading) return undefined;
    const request = new AbortController();
    const timer = setTimeout(() => search(request.signal), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [query, loading]);

  const error = (isAnswered && answer.error) || null;
  const retry = () => setAnswer(null);

  const marked = isAnswered ? answer.marked : undefined;

  function mark(step) {
    const count = isAnswered && answer.results?.length;
    if (!count) return;
    const from = marked ?? (step > 0 ? -1 : 0);
    setAnswer({ ...answer, marked: (from + step + count) % count });
  }

  function choose(choice) {
    setChosen({ query, answers: [...(chosen?.answers ?? []), choice] });
    retry();
  }

  function submit() {
    if (loading || error) setSubmitted(query);
    if (error) retry();
    else if (isAnswered && answer.results[0])
      onPick(answer.results[marked ?? 0]);
  }

  return {
    results: answer?.results ?? null,
    loading,
    error,
    submit,
    retry,
    marked,
    mark,
    choose,
  };
}
