import { useRef, useState } from "react";
import { explainFailure } from "@/services/session/requestFailure";

/** Runs one request at a time, and keeps why the last one failed. */
export function useRequest() {
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function run(request: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setFailure(undefined);
    await request().catch((error: unknown) => setFailure(explainFailure(error)));
    isRunning.current = false;
    setBusy(false);
  }

  return { busy, failure, run, clearFailure: () => setFailure(undefined) };
}
