import { Text } from "react-native";
import { PURPOSE_LABELS, STOP_PURPOSES } from "#rules";
import { roleOf } from "@/components/map/canvasLook";
import Banner from "@/components/shared/Banner";
import Segments from "@/components/shared/Segments";
import { type } from "@/constants/theme";
import ContactLinks from "../along/ContactLinks";
import ActionButtons from "../parts/ActionButtons";
import NameField from "./NameField";
import Panel from "../parts/Panel";
import PauseRow from "./PauseRow";
import { movedText } from "../routeWords";

const PURPOSES = STOP_PURPOSES.map((value) => ({
  value,
  label: PURPOSE_LABELS[value],
}));

/** One marker's tools. `row` is its row among the places; a shaping point has none. */
export default function PointPanel({
  marker,
  row,
  contact,
  fault,
  isRenaming,
  onRename,
  onRestoreName,
  onPurpose,
  onPause,
  onToggleShaping,
  onMakeDestination,
  onRemove,
  onClose,
}) {
  const isStop = row?.role === "stop";
  const purpose = row?.point.purpose;
  return (
    <Panel title={roleOf(marker)} subtitle={row?.address} onClose={onClose}>
      {fault && (
        <Banner tone="danger" text={`${fault}. Drag it, or remove it.`} />
      )}
      {row?.offMeters && (
        <Banner tone="caution" text={movedText(row.offMeters)} />
      )}
      {row ? (
        <NameField
          row={row}
          autoFocus={isRenaming}
          onRename={onRename}
          onRestore={onRestoreName}
        />
      ) : (
        <Text style={type.detail}>
          Drag it onto the road you want. The group does not stop here.
        </Text>
      )}
      <ContactLinks place={contact} />
      {isStop && (
        <>
          <Segments
            label="Purpose"
            options={PURPOSES}
            value={purpose}
            onChange={(next) => onPurpose(next === purpose ? undefined : next)}
          />
          <PauseRow label="Pause" row={row} onChange={onPause} />
        </>
      )}
      <ActionButtons
        actions={[
          { label: "Make it a stop", onPress: !row && onToggleShaping },
          { label: "Ride through", onPress: isStop && onToggleShaping },
          { label: "End here", onPress: isStop && onMakeDestination },
          { label: "Remove", variant: "danger", onPress: onRemove },
        ]}
      />
    </Panel>
  );
}
