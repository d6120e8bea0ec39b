import { StyleSheet } from "react-native";
import RouteCanvas from "@/components/map/RouteCanvas";
import PauseRow from "@/components/planner/stops/PauseRow";
import RouteFigures from "@/components/ride/RouteFigures";
import Timetable from "@/components/ride/Timetable";
import Card from "@/components/shared/Card";
import { radius } from "@/constants/theme";

/** Step 2's view of the day: the timetable, the pauses that shape it, and the route, drawn if there is a `drawing`. */
export default function DayPlan({ ride, rows, drawing, region, onPause }) {
  const stops = rows.filter(({ role }) => role === "stop");
  return (
    <>
      {stops.length > 0 && (
        <Card title="Pauses">
          {stops.map((row) => (
            <PauseRow
              key={row.point.id}
              label={row.name}
              row={row}
              onChange={(minutes) => onPause(row.index, minutes)}
            />
          ))}
        </Card>
      )}
      {ride.kickoffAt !== null && (
        <Card title="Timetable">
          <Timetable ride={ride} />
        </Card>
      )}
      <Card title="Route">
        {drawing && (
          <RouteCanvas drawing={drawing} region={region} style={styles.map} />
        )}
        <RouteFigures ride={ride} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radius.control },
});
