import { FlatList, StyleSheet, View } from "react-native";
import Button from "@/components/shared/Button";
import PullToRefresh from "@/components/shared/PullToRefresh";
import { column, radius, shadow, size, space } from "@/constants/theme";
import RideCard from "./RideCard";

/** Ride cards under `header`, with "Post a ride" floating over them. `empty` brings its own action. */
export default function RideList({
  rides,
  now,
  header,
  empty,
  footer,
  refreshing,
  awayText,
  onRefresh,
  onEndReached,
  onOpen,
  onPost,
}) {
  return (
    <>
      <FlatList
        data={rides}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RideCard
            ride={item}
            now={now}
            away={awayText?.(item)}
            onPress={() => onOpen(item)}
          />
        )}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        refreshControl={
          <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />
        }
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.list}
      />
      {rides.length > 0 && (
        <Button
          label="Post a ride"
          icon="add"
          onPress={onPost}
          style={styles.post}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    ...column,
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: size.control + space.xxl,
  },
  header: { gap: space.sm },
  post: {
    position: "absolute",
    right: "5%",
    bottom: space.lg,
    borderRadius: radius.round,
    ...shadow.raised,
  },
});
