import HttpError from "../../../utils/HttpError.js";

const badFile = (code, message, status = 400) =>
  new HttpError({ status, code, message });

export default badFile;

export const notARideFile = () =>
  badFile("notGpx", "This is not a GPX file, nor a KML, KMZ, TCX or ITN one");

export const overLimit = (most, things) =>
  badFile(
    "gpxTooLong",
    `This file has over ${most} ${things}, the limit for an import`,
    422,
  );
