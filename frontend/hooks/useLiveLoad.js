import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { whenStale } from "@/stores/live";
import coalesce from "@/utils/coalesce";

/**
 * Runs `load` when the screen gains focus, when `load` or `trigger` changes,
 * and whenever the given rides may have changed. `refresh` is for the rider's
 * own request, and sets `refreshing` while it runs.
 */
export default function useLiveLoad(load, { rideIds = [], trigger } = {}) {
  const [error, setError] = useState(null);
  const [refreshing, setRefreshing] = useState(false);
  const reload = useMemo(
    () => coalesce(() => load().then(() => setError(null), setError)),
    [load],
  );

  useFocusEffect(useCallback(() => void reload(trigger), [reload, trigger]));

  const watched = rideIds.join(" ");
  useFocusEffect(
    useCallback(
      () => whenStale(watched.split(" ").filter(Boolean), reload),
      [watched, reload],
    ),
  );

  async function refresh() {
    setRefreshing(true);
    await reload();
    setRefreshing(false);
  }

  return { error, refreshing, refresh };
}
