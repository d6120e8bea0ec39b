import { StyleSheet } from "react-native";
import RouteCanvas from "@/components/map/RouteCanvas";
import { roadChangesOf } from "@/components/planner/summary/cautions";
import AudienceField from "@/components/posting/AudienceField";
import DayPlan from "@/components/posting/DayPlan";
import EarlierPostSheet from "@/components/posting/EarlierPostSheet";
import KickoffField from "@/components/posting/KickoffField";
import MeetField from "@/components/posting/MeetField";
import RouteWarnings from "@/components/ride/RouteWarnings";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import Card from "@/components/shared/Card";
import Loading from "@/components/shared/Loading";
import Screen from "@/components/shared/Screen";
import TextField from "@/components/shared/TextField";
import usePlan from "@/hooks/planner/usePlan";
import useRideForm from "@/hooks/planner/useRideForm";
import useIsWide from "@/hooks/useIsWide";
import useRequireSignIn from "@/hooks/useRequireSignIn";
import { editDraft, previewOf, titleOf } from "@/stores/planner/drafts";
import { avoidRoadAt, pauseAt } from "@/stores/planner/edits";
import { retryRoute } from "@/stores/planner/routing";
import { useRegionStore } from "@/stores/region";

export default function PlanDetailsScreen({ navigation }) {
  const plan = usePlan();
  const region = useRegionStore((state) => state.region);
  const requireSignIn = useRequireSignIn();
  const isWide = useIsWide();
  const { draft, route, status, error } = plan;
  const isEdit = Boolean(draft.original);

  const form = useRideForm(plan, ({ ride: { id }, hasNews }) => {
    // The stack keeps its keys, so that a browser drops both steps from its history.
    const stack = navigation.getState();
    const detail = { name: "RideDetail", params: { id, offerUpdate: hasNews } };
    navigation.reset({ ...stack, index: 1, routes: [stack.routes[0], detail] });
  });
  const { errors, banner, earlier } = form;

  const toRoute = () => navigation.popTo("PlanRoute");
  const frame = {
    title: "Ride details",
    subtitle: "Step 2 of 2",
    onBack: toRoute,
    map: isWide && (
      <RouteCanvas
        interactive
        controls
        drawing={plan.drawing}
        region={region}
        style={StyleSheet.absoluteFill}
      />
    ),
  };

  // Step 2 has an address of its own, so it can open before there is a route.
  if (!errors) {
    const isWaiting =
      !plan.isRestored ||
      form.isSaving ||
      ["loading", "ready"].includes(status);
    const [text, actionLabel, onAction] =
      status === "guest"
        ? [
            "Your plan is kept. Sign in to carry on",
            "Sign in",
            () => requireSignIn(),
          ]
        : error && error.status !== 422
          ? [error.message, "Retry", retryRoute]
          : ["The route isn't finished yet", "Open the map", toRoute];
    return (
      <Screen {...frame}>
        {isWaiting ? (
          <Loading />
        ) : (
          <Banner {...{ text, actionLabel, onAction }} />
        )}
      </Screen>
    );
  }

  const ride = previewOf(draft, route);
  const [roadChange, ...more] = roadChangesOf(plan);
  const footer = (
    <>
      {banner && <Banner {...banner} />}
      <Button
        label={isEdit ? "Save" : "Post"}
        disabled={!form.canSave}
        loading={form.isSaving}
        onPress={() => requireSignIn(() => form.save())}
      />
    </>
  );

  return (
    <Screen {...frame} footer={footer}>
      {roadChange && (
        <Banner
          tone="caution"
          text={roadChange.text}
          actionLabel={more.length > 0 ? `+${more.length} more` : "Map"}
          onAction={toRoute}
        />
      )}
      <Card>
        <TextField
          label="Title"
          value={titleOf(draft)}
          error={errors.title}
          selectTextOnFocus={draft.title === null}
          enterKeyHint="done"
          onChangeText={(title) => editDraft({ title })}
        />
        <KickoffField
          value={draft.kickoffLocal}
          ride={ride}
          error={errors.kickoff}
          onChange={(kickoffLocal) => editDraft({ kickoffLocal })}
        />
        <MeetField
          error={errors.meetMinutes}
          ride={ride}
          onChange={(meetMinutes) => editDraft({ meetMinutes })}
        />
        <RouteWarnings ride={ride} onAvoid={avoidRoadAt} />
        {error && (
          <Banner
            tone="caution"
            text="Couldn't check that day's times and closed roads"
            actionLabel="Retry"
            onAction={retryRoute}
          />
        )}
        <TextField
          label="Notes"
          multiline
          value={draft.notes}
          placeholder="Pace, what to bring, where to park"
          hint="Anyone who opens the ride can read them."
          error={errors.notes}
          onChangeText={(notes) => editDraft({ notes })}
        />
      </Card>
      {isEdit && (
        <Card>
          <TextField
            label="Message to riders (optional)"
            value={draft.message}
            placeholder="Frost is forecast, so we leave later"
            hint="Those going are told of a new time, start, route or notes. This goes with it, and shows on the link."
            error={errors.message}
            onChangeText={(message) => editDraft({ message })}
          />
        </Card>
      )}
      <DayPlan
        ride={ride}
        rows={plan.rows}
        drawing={isWide ? null : plan.drawing}
        region={region}
        onPause={pauseAt}
      />
      <AudienceField
        value={draft.audience}
        onChange={(audience) => editDraft({ audience })}
      />
      {earlier && (
        <EarlierPostSheet
          ride={earlier.ride}
          mayChange={earlier.mayChange}
          onChoose={form.save}
          onClose={form.closeEarlier}
        />
      )}
    </Screen>
  );
}
