import { useEffect, useRef, useState } from "react";
import { pickGpxFile } from "@/platform/gpxPicker";
import { importGpx } from "@/stores/planner/gpxImport";

/**
 * `outcome` is `{loading}`, `{error}` or `{report}` from the moment a file is
 * chosen, which `onChosen` hears of. `cancel` gives up an import under way.
 */
export default function useGpxImport({ onChosen, onImported }) {
  const [outcome, setOutcome] = useState(null);
  const request = useRef(null);
  useEffect(() => () => request.current?.abort(), []);

  const cancel = () => request.current?.abort();

  async function start() {
    const file = await pickGpxFile();
    if (!file) return;
    cancel();
    request.current = new AbortController();
    setOutcome({ loading: true });
    onChosen();
    try {
      setOutcome({ report: await importGpx(file, request.current.signal) });
      onImported();
    } catch (error) {
      if (!error.canceled) setOutcome({ error });
    }
  }

  return { outcome, start, cancel };
}
