import { isUpcoming } from "#rules";
import { withServices } from "./opening.js";

async function rideAt(link, { rides }) {
  const slug = /\/r\/([^/?#]+)/.exec(link)?.[1] ?? link;
  const ride = await rides.findBySlug(slug);
  if (!ride) throw new Error(`No ride has the link ${link}.`);
  return ride;
}

async function userIdOf(who, services) {
  if (!who.includes("@")) return (await rideAt(who, services)).organizerId;
  const id = await services.users.idOfEmail(who.toLowerCase());
  if (!id) throw new Error(`No account has the address ${who}.`);
  return id;
}

export const takeDown = (link, config) =>
  withServices(config, async (services) => {
    const ride = await rideAt(link, services);
    await services.rides.takeDown(ride.id);
    return `Took down "${ride.title}" by ${ride.organizer.displayName}.`;
  });

export const block = (who, config) =>
  withServices(config, async (services) => {
    const id = await userIdOf(who, services);
    const email = await services.users.block(id);
    const { posted } = await services.rides.listFor(id);
    return [
      `Blocked ${email ?? "an account with no address"}.`,
      ...posted
        .filter((ride) => isUpcoming(ride, Date.now()))
        .map((ride) => `Still posted: ${ride.shareUrl} "${ride.title}"`),
    ].join("\n");
  });

export const unblock = (who, config) =>
  withServices(config, async (services) => {
    await services.users.unblock(await userIdOf(who, services));
    return `Unblocked ${who}.`;
  });
