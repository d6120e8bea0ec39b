import { View } from "react-native";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import Awaited from "../parts/Awaited";
import ChoiceRow from "../parts/ChoiceRow";
import Panel from "../parts/Panel";
import StyleSegments from "./StyleSegments";
import { dotted, lengthText } from "../routeWords";
import { extraTurnsText, wayText } from "./wayWords";

const LIST_HEIGHT = 168;

/** One leg's style and its other ways. `found` is what `useWays` returns. */
export default function LegPanel({
  title,
  subtitle,
  legStyle,
  found,
  colors,
  isRouted,
  onStyle,
  onPoint,
  onTake,
  onUnshape,
  onClose,
}) {
  const { ways, taken, note } = found;
  return (
    <Panel title={title} subtitle={subtitle} onClose={onClose}>
      <StyleSegments
        label="Style of this leg"
        value={legStyle}
        onChange={onStyle}
      />
      <Awaited
        error={found.error}
        isLoading={!ways && isRouted}
        label="Finding other ways"
        height={LIST_HEIGHT}
        onRetry={found.retry}
      />
      {ways && (
        <View role="radiogroup" aria-label="Ways">
          {ways.map((way, index) => (
            <ChoiceRow
              key={index}
              title={wayText(way, ways[0])}
              detail={dotted(lengthText(way.leg), extraTurnsText(way, ways[0]))}
              color={colors[index]}
              isTaken={way === taken}
              onPoint={(isOver) => onPoint(isOver ? index : undefined)}
              onPress={() => onTake(way)}
            />
          ))}
        </View>
      )}
      {note ? <Banner text={note} /> : null}
      {onUnshape && (
        <Button
          label="Clear this leg's shaping points"
          variant="quiet"
          compact
          onPress={onUnshape}
        />
      )}
    </Panel>
  );
}
