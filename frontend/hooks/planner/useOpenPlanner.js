import { useNavigation } from "@react-navigation/native";
import useRequireSignIn from "@/hooks/useRequireSignIn";
import { confirm } from "@/platform/confirm";
import { isBlank } from "@/stores/planner/draft";
import {
  openEdit,
  openFresh,
  openRepeat,
  restoreDrafts,
  useDraftStore,
} from "@/stores/planner/drafts";
import { showToast } from "@/stores/toast";

const mayReplaceDraft = async () =>
  isBlank(useDraftStore.getState().fresh) ||
  confirm({
    title: "Replace your draft?",
    message: "You have a ride that you haven't posted yet.",
    confirmLabel: "Replace",
    cancelLabel: "Keep it",
  });

/** The ways into the planner. Each asks a guest to sign in first, and takes a whole ride. */
export default function useOpenPlanner() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const show = () => navigation.navigate("PlanRoute");

  const whenReady = (open) =>
    requireSignIn(() => restoreDrafts().then(open), "Sign in to post a ride");

  return {
    planNew: () =>
      whenReady(() => {
        openFresh();
        show();
      }),
    edit: (ride) =>
      whenReady(() => {
        if (openEdit(ride))
          showToast({ text: "Your unsaved changes are back" });
        show();
      }),
    rideAgain: (ride) =>
      whenReady(async () => {
        if (!(await mayReplaceDraft())) return;
        openRepeat(ride);
        show();
      }),
  };
}
