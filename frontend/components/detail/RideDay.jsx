import { Text } from "react-native";
import RouteFigures from "@/components/ride/RouteFigures";
import RouteWarnings from "@/components/ride/RouteWarnings";
import Timetable from "@/components/ride/Timetable";
import Card from "@/components/shared/Card";
import LinkedText from "@/components/shared/LinkedText";
import { type } from "@/constants/theme";

/** The day as it is planned: figures, warnings, notes and timetable. */
export default function RideDay({ ride, progress }) {
  return (
    <>
      <Card>
        <RouteFigures ride={ride} />
      </Card>
      <RouteWarnings ride={ride} />
      {ride.notes ? (
        <Card title="Notes">
          <Text selectable style={type.body}>
            <LinkedText text={ride.notes} />
          </Text>
        </Card>
      ) : null}
      <Card title="Timetable">
        <Timetable ride={ride} current={progress.next} />
      </Card>
    </>
  );
}
