import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { AUDIENCE_TEXTS, LINK_REVEALS, privateLinkWarning } from "#rules";
import Address from "@/components/shared/Address";
import Card from "@/components/shared/Card";
import Row from "@/components/shared/Row";
import Sheet from "@/components/shared/Sheet";
import { space, type } from "@/constants/theme";
import { linkTo } from "@/platform/links";
import QrCode from "./QrCode";

const AUDIENCE_ICONS = {
  nearby: "compass-outline",
  page: "albums-outline",
  link: "link-outline",
};

/** The organizer's choice, and what it comes to. */
function Audience({ ride }) {
  const { label, detail } = AUDIENCE_TEXTS[ride.audience];
  const lacksPage = ride.audience === "page" && ride.host === null;
  return (
    <>
      <Row
        icon={AUDIENCE_ICONS[ride.audience]}
        label={label}
        detail={
          lacksPage
            ? "Listed nowhere until you make your page, in Profile"
            : detail
        }
      />
      <Text style={type.detail}>{LINK_REVEALS}</Text>
    </>
  );
}

const wordsForRiders = ({ audience }) =>
  [
    audience !== "nearby" &&
      "The organizer has kept this ride out of Discover.",
    "Anyone with the link can open it, with no app or account, and by tapping Join see who is going.",
  ]
    .filter(Boolean)
    .join(" ");

/** `onShareUpdate` is given while the ride has news. */
export default function LinkCard({ ride, organizing, onCopy, onShareUpdate }) {
  const [showingCode, setShowingCode] = useState(false);
  return (
    <Card title="Public link">
      {organizing ? (
        <Audience ride={ride} />
      ) : (
        <Text style={type.detail}>{wordsForRiders(ride)}</Text>
      )}
      <Address url={ride.shareUrl} />
      <View>
        {onShareUpdate && (
          <Row
            icon="chatbubbles-outline"
            label="Share what changed"
            onPress={onShareUpdate}
          />
        )}
        <Row icon="copy-outline" label="Copy link" onPress={onCopy} />
        <Row
          icon="open-outline"
          label="Open the page"
          {...linkTo(ride.shareUrl)}
        />
        <Row
          icon="qr-code-outline"
          label="Show QR code"
          onPress={() => setShowingCode(true)}
        />
      </View>
      <Sheet
        visible={showingCode}
        title={ride.title}
        onClose={() => setShowingCode(false)}
      >
        <QrCode text={ride.shareUrl} label="QR code of the ride's link" />
        <Text style={styles.caption}>
          {privateLinkWarning(ride.shareUrl)?.title ??
            "Point a phone's camera here to open the ride."}
        </Text>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { ...type.detail, paddingBottom: space.lg, textAlign: "center" },
});
