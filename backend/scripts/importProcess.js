import { answerJobs } from "../src/lib/helperProcess.js";
import ImportError from "./region/ImportError.js";
import importRegion from "./region/importRegion.js";
import showProgress from "./showProgress.js";

answerJobs(async ({ dataDir, heading, ...options }) => {
  const progress = showProgress(heading);
  try {
    return { info: await importRegion(dataDir, { ...options, progress }) };
  } catch (error) {
    if (error instanceof ImportError) return { refusal: error.message };
    throw error;
  } finally {
    progress.end();
  }
});
