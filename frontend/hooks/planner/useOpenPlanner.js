import { useNavigation } from "@react-navigation/native";
import useRequireSignIn from "@/hooks/useRequireSignIn";
import { openEdit, openFresh, restoreDrafts } from "@/stores/planner/drafts";
import { openRepeat } from "@/stores/planner/savedRoutes";
import { showFailure, showToast } from "@/stores/toast";

function resumeEdit(ride) {
  const text = openEdit(ride);
  if (text) showToast({ text });
}

/** The ways into the planner. Each asks a guest to sign in first, and takes a whole ride. */
export default function useOpenPlanner() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  /** `open` gives false when the rider would rather keep the draft that they have. */
  async function enter(open) {
    await restoreDrafts();
    if ((await open()) !== false) navigation.navigate("PlanRoute");
  }
  const start = (open) =>
    requireSignIn(
      () => enter(open).catch(showFailure),
      "Sign in to post a ride",
    );

  return {
    planNew: () => start(openFresh),
    edit: (ride) => start(() => resumeEdit(ride)),
    rideAgain: (ride) => start(() => openRepeat(ride)),
  };
}
