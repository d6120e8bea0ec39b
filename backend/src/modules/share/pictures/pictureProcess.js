import { answerJobs } from "../../../lib/helperProcess.js";
import drawPicture from "./drawPicture.js";

answerJobs(drawPicture);
