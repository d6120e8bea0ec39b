import { View } from "react-native";
import { formatDistance } from "#rules";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import Icon from "@/components/shared/Icon";
import Loading from "@/components/shared/Loading";
import Row from "@/components/shared/Row";
import { READER } from "@/config/reader";
import { colors } from "@/constants/theme";
import ChoiceRow from "../parts/ChoiceRow";
import Hint from "../parts/Hint";
import Panel from "../parts/Panel";
import { dotted } from "../routeWords";

const departureText = ({ distanceMeters, place }) =>
  `Leaves the file's line for ${formatDistance(distanceMeters, READER)}${place ? ` near ${place}` : ""}`;

function Days({ days, day, onChoose }) {
  return (
    <View role="radiogroup" aria-label="Days">
      <Hint>This file holds more than one ride. Choose which to plan.</Hint>
      {days.map(({ name, distanceMeters, outside }, index) => (
        <ChoiceRow
          key={index}
          title={name || `Day ${index + 1}`}
          detail={dotted(
            distanceMeters > 0 && formatDistance(distanceMeters, READER),
            outside && "Outside the mapped region",
          )}
          isTaken={index === day}
          disabled={outside}
          onPress={() => index === day || onChoose(index)}
        />
      ))}
    </View>
  );
}

/** Green only when the plan holds all of the file. */
function Report({ report, onShow }) {
  const { hasLine, matchedShare, leftOut, departures, notes, days } = report;
  const isWhole = departures.length === 0 && !leftOut;
  return (
    <>
      {hasLine ? (
        <Banner
          tone={isWhole ? "success" : "caution"}
          text={`The plan follows ${Math.floor(matchedShare * 100)}% of ${days.length > 1 ? "this ride's" : "the file's"} line.`}
        />
      ) : (
        <Banner
          tone="info"
          text="The file gives only points, so the roads between them are our choice."
        />
      )}
      {notes.map((note) => (
        <Banner key={note} tone={leftOut ? "caution" : "info"} text={note} />
      ))}
      {departures.map((departure, index) => (
        <Row
          key={index}
          icon="git-branch-outline"
          label={departureText(departure)}
          onPress={() => onShow(index, departure)}
        >
          <Icon name="search-outline" color={colors.muted} />
        </Row>
      ))}
    </>
  );
}

/** How an import went. `gpx` is what `useGpxImport` returns. */
export default function ImportPanel({ gpx, subtitle, onShow, onClose }) {
  const { loading, error, report, days, day } = gpx.outcome;
  if (loading) {
    return (
      <Panel title="Importing…" closeLabel="Cancel" onClose={onClose}>
        <Loading label="Matching the file to roads" />
      </Panel>
    );
  }
  const dayList = days?.length > 1 && (
    <Days days={days} day={report && day} onChoose={gpx.chooseDay} />
  );
  if (report) {
    return (
      <Panel title="Imported" subtitle={subtitle} onClose={onClose}>
        {dayList}
        <Report report={report} onShow={onShow} />
      </Panel>
    );
  }
  const mayPass =
    error.offline ||
    error.timedOut ||
    error.status === 401 ||
    error.status >= 429;
  return (
    <Panel
      title="Couldn't import that file"
      subtitle="Your plan is unchanged"
      onClose={onClose}
    >
      <Banner
        tone="danger"
        text={error.message}
        actionLabel={mayPass ? "Retry" : undefined}
        onAction={gpx.retry}
      />
      {dayList}
      <Button
        label="Choose another file"
        variant="secondary"
        onPress={gpx.start}
      />
    </Panel>
  );
}
