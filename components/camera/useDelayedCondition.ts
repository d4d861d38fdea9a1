import { useEffect, useState } from "react";

/** Whether `condition` has been true for at least `durationMs`. */
export function useDelayedCondition(
  condition: boolean,
  durationMs: number,
): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [condition, durationMs]);

  return condition && hasElapsed;
}
