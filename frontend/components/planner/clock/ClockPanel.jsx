import { darknessText, finishText, formatMinutes } from "#rules";
import Timetable from "@/components/ride/Timetable";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import { READER } from "@/config/reader";
import Panel from "../parts/Panel";
import LeaveField from "./LeaveField";
import PaceField from "./PaceField";

/** The leaving time and the pace, over the timetable that they make. */
export default function ClockPanel({ editor: { plan }, actions, onClose }) {
  const { timedRide: ride, minutesLate } = plan;
  const darkness = ride && darknessText(ride, READER);
  return (
    <Panel
      title="Times"
      subtitle={ride && finishText(ride, READER)}
      onClose={onClose}
    >
      <LeaveField plan={plan} actions={actions} />
      <PaceField plan={plan} actions={actions} />
      {minutesLate > 0 && (
        <Banner
          tone="caution"
          text={`${formatMinutes(minutesLate)} later than you asked`}
          actionLabel="Find rides"
          onAction={actions.findRides}
        />
      )}
      {darkness && (
        <Banner tone="caution" icon="moon-outline" text={darkness} />
      )}
      {ride && <Timetable ride={ride} />}
      <Button
        label="Be back by a set time"
        variant="quiet"
        compact
        onPress={actions.openDay}
      />
    </Panel>
  );
}
