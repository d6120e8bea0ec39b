import { useEffect, useState } from "react";
import { fetchMapsLinks } from "@/api/rides";

/** A ride in parts for a maps app. They cost the server routing, so they are asked for only when wanted. */
export default function useMapsLinks({ shareSlug, revision }, isWanted) {
  const [answer, setAnswer] = useState(null);
  const key = `${shareSlug} ${revision}`;
  const isAnswered = answer?.key === key;

  useEffect(() => {
    if (!isWanted || isAnswered) return undefined;
    const request = new AbortController();
    fetchMapsLinks(shareSlug, request.signal).then(
      (mapsLinks) => setAnswer({ key, mapsLinks }),
      (error) => error.canceled || setAnswer({ key, error }),
    );
    return () => request.abort();
  }, [isWanted, isAnswered, key, shareSlug]);

  return { ...(isAnswered && answer), retry: () => setAnswer(null) };
}
