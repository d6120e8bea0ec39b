import { useEffect, useRef, useState } from "react";
import { pickGpxFile } from "@/platform/gpxPicker";
import { FILE_UNREADABLE, importGpx } from "@/stores/planner/gpxImport";
import { showFailure } from "@/stores/toast";

/**
 * `outcome` is `{loading}`, `{error}` or `{report}` from the moment a file is
 * chosen, which `onChosen` hears of. It also has the file's `days`, once they
 * are known. `cancel` gives up an import under way.
 */
export default function useGpxImport({ onChosen, onImported }) {
  const [outcome, setOutcome] = useState(null);
  const request = useRef(null);
  useEffect(() => () => request.current?.abort(), []);

  const cancel = () => request.current?.abort();

  async function load(source) {
    cancel();
    request.current = new AbortController();
    setOutcome({ ...source, loading: true });
    try {
      const { file, day } = source;
      const report = await importGpx(file, request.current.signal, day);
      setOutcome({ file, days: report.days, day: report.day, report });
      onImported();
    } catch (error) {
      if (!error.canceled) setOutcome({ ...source, error });
    }
  }

  async function start() {
    const file = await pickGpxFile().catch(() => {
      showFailure({ message: FILE_UNREADABLE });
    });
    if (!file) return;
    onChosen();
    load({ file });
  }

  const chooseDay = (day) =>
    load({ file: outcome.file, days: outcome.days, day });
  const retry = () => chooseDay(outcome.day);

  return { outcome, start, chooseDay, retry, cancel };
}
