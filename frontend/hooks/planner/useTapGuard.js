import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 450;

/**
 * For an action that moves something else under the finger. After `guard(action)`
 * has run, `isGuarding` holds for as long as the second half of a double tap may come.
 */
export default function useTapGuard() {
  const [isGuarding, setGuarding] = useState(false);

  useEffect(() => {
    if (!isGuarding) return undefined;
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isGuarding]);

  const guard =
    (action) =>
    (...details) => {
      setGuarding(true);
      return action(...details);
    };
  return { isGuarding, guard };
}
