export const USES = ["db", "clock", "config"];

export default function createPagesService() {
  return {
    forgetUser: (trx, userId) => trx("pages").where({ id: userId }).delete(),
  };
}
