import Banner from "@/components/shared/Banner";

function whyTheRegion({ origin, outside }, region) {
  if (origin.kind !== "region") return null;
  return outside
    ? `You're outside ${region.name}, the area this app covers. These are its rides.`
    : "We don't have your location. Enter a town or postal code to see rides near you.";
}

/** Says why the list is not around the reader, and when the region is made up. */
export default function OriginBanner({ results, region }) {
  const why = whyTheRegion(results, region);
  if (region.sample) {
    return (
      <Banner
        icon="flask-outline"
        title="This is a made-up sample region"
        text={
          results.outside
            ? "You're outside it, so these are all its rides."
            : why
        }
      />
    );
  }
  return why && <Banner icon="navigate-outline" text={why} />;
}
