import HttpError from "../../../utils/HttpError.js";

const badFile = (code, message, status = 400) =>
  new HttpError({ status, code, message });

export default badFile;

export const notARideFile = () =>
  badFile("notGpx", "This is not a GPX file, nor a KML or KMZ one");
