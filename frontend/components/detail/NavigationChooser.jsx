import { StyleSheet, Text, View } from "react-native";
import { NAVIGATION_QUESTION, isOnTheDay, waysToNavigateOf } from "#rules";
import Banner from "@/components/shared/Banner";
import Card from "@/components/shared/Card";
import Loading from "@/components/shared/Loading";
import Row from "@/components/shared/Row";
import Touchable from "@/components/shared/Touchable";
import { READER } from "@/config/reader";
import { colors, radius, size, space, type } from "@/constants/theme";
import useMapsLinks from "@/hooks/useMapsLinks";
import useNow from "@/hooks/useNow";
import { linkTo } from "@/platform/links";

/** A file goes to the share sheet, where the rider's own app can take it. */
const actionOf = ({ url, isFile }, onSendGpx) =>
  isFile
    ? { icon: "download-outline", onPress: () => onSendGpx(url) }
    : { icon: "open-outline", ...linkTo(url) };

/** Each device's file or links, with a line on how to use them. */
export default function NavigationChooser({
  ride,
  chosenId,
  onChoose,
  onSendGpx,
}) {
  const chosenOf = (ways) => ways.find(({ id }) => id === chosenId);
  const needsLinks = chosenOf(waysToNavigateOf(ride))?.links === null;
  const { mapsLinks, error, retry } = useMapsLinks(ride, needsLinks);
  const isRideDay = isOnTheDay(ride, useNow());
  const ways = waysToNavigateOf({ ...ride, mapsLinks, isRideDay }, READER);
  const chosen = chosenOf(ways);
  return (
    <Card title={NAVIGATION_QUESTION}>
      <View
        role="radiogroup"
        aria-label={NAVIGATION_QUESTION}
        style={styles.ways}
      >
        {ways.map((way) => (
          <Touchable
            key={way.id}
            role="radio"
            aria-checked={way === chosen}
            onPress={() => onChoose(way.id)}
            style={[styles.way, way === chosen && styles.chosen]}
          >
            <Text style={[styles.label, way === chosen && styles.chosenLabel]}>
              {way.label}
            </Text>
          </Touchable>
        ))}
      </View>
      {chosen && <Text style={type.detail}>{chosen.howTo}</Text>}
      {chosen?.links && (
        <View>
          {chosen.links.map(({ label, detail, ...link }) => (
            <Row
              key={label}
              label={label}
              detail={detail}
              {...actionOf(link, onSendGpx)}
            />
          ))}
        </View>
      )}
      {chosen?.links === null &&
        (error ? (
          <Banner
            tone="caution"
            text={error.message}
            actionLabel="Retry"
            onAction={retry}
          />
        ) : (
          <Loading />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  way: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: size.touch,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderColor: colors.field,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.ground },
  label: { ...type.label, textAlign: "center" },
  chosenLabel: { color: colors.deep },
});
