import {
  MESSAGES,
  formatRecent,
  isLive,
  newsOf,
  newsText,
  progressOf,
} from "#rules";
import Banner from "@/components/shared/Banner";
import { READER } from "@/config/reader";

function statusBanner(ride, now) {
  const { phase, label, text } = progressOf(ride, now, READER);
  if (phase === "upcoming") return null;
  return phase === "canceled"
    ? {
        tone: "danger",
        icon: "close-circle-outline",
        title: MESSAGES.rideCanceled,
        text: ride.cancelReason,
      }
    : { tone: "success", icon: "flag-outline", title: label, text };
}

/** How far the ride has got, what has changed, and whether it is only a sample. */
export default function RideBanners({ ride, now }) {
  const status = statusBanner(ride, now);
  const news = isLive(ride, now) ? newsOf(ride, READER) : [];
  return (
    <>
      {status && <Banner {...status} />}
      {news.length > 0 && (
        <Banner
          tone="caution"
          icon="create-outline"
          title={`Updated ${formatRecent(ride.changes[0].at, now, ride.zone, READER)}`}
          text={news.map(newsText).join("\n")}
        />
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
