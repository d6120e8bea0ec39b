import { MESSAGES, isErasedRide, progressOf } from "#rules";
import Banner from "@/components/shared/Banner";
import LinkedText from "@/components/shared/LinkedText";
import { READER } from "@/config/reader";

function statusBanner(ride, now) {
  const { phase, label, text } = progressOf(ride, now, READER);
  if (phase === "upcoming") return null;
  return phase === "canceled"
    ? {
        tone: "danger",
        icon: "close-circle-outline",
        title: MESSAGES.rideCanceled,
        text: ride.cancelReason ? (
          <LinkedText text={ride.cancelReason} />
        ) : (
          ride.unreadNews
        ),
      }
    : { tone: "success", icon: "flag-outline", title: label, text };
}

/** How far the ride has got, and whether it is erased or only a sample. */
export default function RideBanners({ ride, now }) {
  const status = statusBanner(ride, now);
  return (
    <>
      {status && <Banner {...status} />}
      {ride.unreadNews && !ride.canceledAt ? (
        <Banner
          tone="caution"
          title="Changed since the ride below was saved"
          text={ride.unreadNews}
        />
      ) : null}
      {isErasedRide(ride) && (
        <Banner text="The organizer deleted their account, so the route and the notes are gone." />
      )}
      {ride.sample && (
        <Banner
          icon="flask-outline"
          text="A sample ride, in a made-up region"
        />
      )}
    </>
  );
}
