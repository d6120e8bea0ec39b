import Banner from "@/components/shared/Banner";

function whyTheRegion({ origin, outside }, region) {
  if (origin.kind !== "region") return null;
  if (!outside)
    return "Without your location, enter a town or postal code to see rides near you.";
  const subject = outside.kind === "device" ? "You're" : `${outside.name} is`;
  return `${subject} outside the area this app covers. Showing ${region.name} instead.`;
}

/** Says why the list is not around the reader, and when the region is made up. */
export default function OriginBanner({ results, region }) {
  const why = whyTheRegion(results, region);
  if (region.sample)
    return (
      <Banner
        icon="flask-outline"
        title="This is a made-up sample region"
        text={why}
      />
    );
  return why && <Banner icon="navigate-outline" text={why} />;
}
