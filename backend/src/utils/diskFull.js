// SQLite reports a log index that it can't grow as an I/O error.
const CODES = /^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_SHM(SIZE|OPEN))$/;

export const isDiskFull = (error) => CODES.test(error?.code);
