import { useEffect, useState } from "react";

const TICK_MS = 15_000;

/** The time in epoch milliseconds, so that a screen left open notices kickoff passing. */
export default function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
