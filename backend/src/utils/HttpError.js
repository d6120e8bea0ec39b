/** A failure that the rider is told about. `details` join the JSON reply. */
export default class HttpError extends Error {
  constructor({ status, code, message, ...details }) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}
