import { formatDistance } from "#rules";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import Icon from "@/components/shared/Icon";
import Loading from "@/components/shared/Loading";
import Row from "@/components/shared/Row";
import { READER } from "@/config/reader";
import { colors } from "@/constants/theme";
import Panel from "./Panel";

const departureText = ({ distanceMeters, place }) =>
  `Leaves the file's line for ${formatDistance(distanceMeters, READER)}${place ? ` near ${place}` : ""}`;

/** How a GPX import went: `outcome` is `{loading}`, `{error}` or `{report}`. */
export default function ImportPanel({
  outcome: { loading, error, report },
  subtitle,
  onShow,
  onPickAgain,
  onClose,
}) {
  if (loading) {
    return (
      <Panel title="Importing…" closeLabel="Cancel" onClose={onClose}>
        <Loading label="Matching the file to roads" />
      </Panel>
    );
  }
  if (error) {
    return (
      <Panel
        title="Couldn't import that file"
        subtitle="Your plan is unchanged"
        onClose={onClose}
      >
        <Banner tone="danger" text={error.message} />
        <Button
          label="Choose another file"
          variant="secondary"
          onPress={onPickAgain}
        />
      </Panel>
    );
  }
  const { matchedShare, departures, notes } = report;
  return (
    <Panel title="Imported" subtitle={subtitle} onClose={onClose}>
      {typeof matchedShare === "number" && (
        <Banner
          tone={departures.length > 0 ? "caution" : "success"}
          text={`The plan follows ${Math.floor(matchedShare * 100)}% of the file's line.`}
        />
      )}
      {notes.map((note) => (
        <Banner key={note} text={note} />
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
    </Panel>
  );
}
