import { useEffect, useState } from "react";

/**
 * What `open` resolves to, or undefined until then. A failure goes to the route's error screen, so
 * that unreadable data is never mistaken for no data. `open` is called once.
 */
export function useOpened<Value>(open: () => Promise<Value>): Value | undefined {
  const [opening] = useState(open);
  const [outcome, setOutcome] = useState<{ value: Value } | { error: unknown }>();

  useEffect(() => {
    opening.then(
      (value) => setOutcome({ value }),
      (error: unknown) => setOutcome({ error })
    );
  }, [opening]);

  if (outcome && "error" in outcome) throw outcome.error;
  return outcome?.value;
}
