import { curvinessOf, formatDistance, formatDuration } from "#rules";
import Figures from "@/components/shared/Figures";
import { READER } from "@/config/reader";
import { type } from "@/constants/theme";

export default function RouteFigures({ ride }) {
  const { label, percent } = curvinessOf(ride.bendShare);
  return (
    <Figures
      valueStyle={type.heading}
      figures={[
        {
          label: "Distance",
          value: formatDistance(ride.distanceMeters, READER),
        },
        { label: "Riding time", value: formatDuration(ride.durationSeconds) },
        { label, value: `${percent}%` },
      ]}
    />
  );
}
