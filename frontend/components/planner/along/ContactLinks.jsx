import { StyleSheet, View } from "react-native";
import Button from "@/components/shared/Button";
import { space } from "@/constants/theme";
import { linkTo } from "@/platform/links";

/** A place's phone and website, where the map has them: a captain rings ahead. */
export default function ContactLinks({ place }) {
  const { phone, website } = place ?? {};
  const links = [
    phone && [
      "call-outline",
      phone,
      `tel:${phone.replace(/\(0\)|[^\d+]/g, "")}`,
    ],
    website && ["globe-outline", "Website", website],
  ].filter(Boolean);
  if (links.length === 0) return null;
  return (
    <View style={styles.links}>
      {links.map(([icon, label, url]) => (
        <Button
          key={icon}
          {...{ icon, label }}
          variant="quiet"
          compact
          style={styles.link}
          {...linkTo(url)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xl },
  link: { paddingHorizontal: 0 },
});
