import { useState } from "react";
import { Linking, StyleSheet, Text, View } from "react-native";
import Card from "@/components/shared/Card";
import Row from "@/components/shared/Row";
import Sheet from "@/components/shared/Sheet";
import { colors, radius, space, type } from "@/constants/theme";
import QrCode from "./QrCode";

export default function LinkCard({ ride, onCopy, onShareUpdate, onSendGpx }) {
  const [showingCode, setShowingCode] = useState(false);
  return (
    <Card title="Public link">
      <Text style={type.detail}>
        Anyone can open it, with no app or account. It shows no names.
      </Text>
      <Text selectable style={styles.link}>
        {ride.shareUrl}
      </Text>
      <View>
        {ride.changes?.length > 0 && (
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
          onPress={() => Linking.openURL(ride.shareUrl)}
        />
        <Row
          icon="qr-code-outline"
          label="Show QR code"
          onPress={() => setShowingCode(true)}
        />
        <Row
          icon="download-outline"
          label="Send GPX"
          detail="For a sat nav or another app"
          onPress={onSendGpx}
        />
      </View>
      <Sheet
        visible={showingCode}
        title={ride.title}
        onClose={() => setShowingCode(false)}
      >
        <QrCode text={ride.shareUrl} label="QR code of the ride's link" />
        <Text style={styles.caption}>
          Point a phone&apos;s camera here to open the ride.
        </Text>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    ...type.detail,
    padding: space.md,
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.field,
    color: colors.text,
  },
  caption: { ...type.detail, paddingBottom: space.lg, textAlign: "center" },
});
