import { ROUTE_STYLES, STYLE_LABELS } from "#rules";
import Segments from "@/components/shared/Segments";

const STYLES = ROUTE_STYLES.map((value) => ({
  value,
  label: STYLE_LABELS[value],
}));

export default function StyleSegments(props) {
  return <Segments options={STYLES} {...props} />;
}
