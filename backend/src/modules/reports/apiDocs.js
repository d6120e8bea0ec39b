export const OPERATIONS = {
  "POST /rides/{id}/report": [
    "Tell the server's operator that a ride should be taken down. A guest may too",
    "Done",
    { status: 202 },
  ],
};

export const REPLIES = {};
