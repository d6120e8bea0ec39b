const faults = new WeakSet();

export const isDatabaseFault = (error) => faults.has(error);

/** Marks an error as the database's, which callers answer with a 503, and rethrows it. */
export function rethrowAsFault(error) {
  faults.add(error);
  throw error;
}

/** A knex client class that marks whatever its driver or its pool throws. */
export const markingFaults = (Client) =>
  class extends Client {
    acquireConnection() {
      return super.acquireConnection().catch(rethrowAsFault);
    }

    async _query(connection, query) {
      try {
        return await super._query(connection, query);
      } catch (error) {
        return rethrowAsFault(error);
      }
    }
  };
