import { LIMITS, MESSAGES, clipText } from "#rules";
import { postGpx } from "@/api/routes";
import { currentDraft, editDraft, editablePlanOf } from "./drafts";

export const FILE_UNREADABLE = "Couldn't open that file";

/**
 * Replaces the plan with a file's, as one undoable step, and resolves to
 * the server's report. A failure leaves the draft alone. Without a `day`, the
 * server chooses among the file's days. Trying several in a row undoes as one.
 */
export async function importGpx(file, signal, day) {
  if (file.size > LIMITS.gpxBytes) throw new Error(MESSAGES.gpxTooLarge);
  const { id } = currentDraft();
  const bytes = await file.arrayBuffer().catch(() => {
    throw new Error(FILE_UNREADABLE);
  });
  const { points, style, title, ...report } = await postGpx(bytes, day, signal);
  const plan = {
    ...editablePlanOf({ points, style }),
    title: title ? clipText(title, LIMITS.title.max) : undefined,
  };
  editDraft({ plan }, { id, run: "import" });
  return report;
}
