import Icon from "@/components/shared/Icon";
import Row from "@/components/shared/Row";
import { colors } from "@/constants/theme";
import Panel from "./Panel";

/** Every warning of the route. One that is a stretch of the line can be shown. */
export default function CautionsPanel({ cautions, subtitle, onShow, onClose }) {
  return (
    <Panel title="Warnings" subtitle={subtitle} onClose={onClose}>
      {cautions.length === 0 && (
        <Row icon="checkmark-circle-outline" label="None on this route" />
      )}
      {cautions.map((caution, index) => {
        const isStretch = caution.fromIndex !== undefined;
        return (
          <Row
            key={index}
            icon="warning-outline"
            label={caution.text}
            danger={caution.isClosure}
            onPress={isStretch ? () => onShow(caution) : undefined}
          >
            {isStretch && <Icon name="search-outline" color={colors.muted} />}
          </Row>
        );
      })}
    </Panel>
  );
}
