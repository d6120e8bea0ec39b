import {
  MESSAGES,
  changeText,
  formatWeekdayClock,
  isUpcoming,
  rideStatus,
} from "#rules";
import Banner from "@/components/shared/Banner";

export const updatedText = (change, zone) =>
  `Updated ${formatWeekdayClock(change.at, zone)}: ${changeText(change, zone)}`;

function statusBanner(ride, now) {
  if (ride.canceledAt) {
    return {
      tone: "danger",
      icon: "close-circle-outline",
      title: MESSAGES.rideCanceled,
      text: ride.cancelReason,
    };
  }
  if (!isUpcoming(ride, now)) {
    const over = rideStatus(ride, now) === "completed";
    return {
      tone: "success",
      icon: "flag-outline",
      title: over ? "This ride is over" : MESSAGES.rideStarted,
    };
  }
  const latest = ride.changes?.[0];
  return (
    latest && {
      tone: "caution",
      icon: "create-outline",
      text: updatedText(latest, ride.zone),
    }
  );
}

/** Whether the ride is on, its latest change, and whether it is only a sample. */
export default function RideBanners({ ride, now }) {
  const status = statusBanner(ride, now);
  return (
    <>
      {status && <Banner {...status} />}
      {ride.sample && (
        <Banner
          icon="flask-outline"
          text="A sample ride, in a made-up region"
        />
      )}
    </>
  );
}
