import DayPlan from "@/components/planner/DayPlan";
import KickoffField from "@/components/planner/KickoffField";
import RouteWarnings from "@/components/ride/RouteWarnings";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import Card from "@/components/shared/Card";
import Loading from "@/components/shared/Loading";
import Screen from "@/components/shared/Screen";
import TextField from "@/components/shared/TextField";
import usePlan from "@/hooks/planner/usePlan";
import useRideForm from "@/hooks/planner/useRideForm";
import useRequireSignIn from "@/hooks/useRequireSignIn";
import { previewOf, titleOf } from "@/stores/planner/draft";
import { pauseAt, setFields } from "@/stores/planner/drafts";
import { retryRoute } from "@/stores/planner/routing";
import { useRegionStore } from "@/stores/region";

export default function PlanDetailsScreen({ navigation }) {
  const plan = usePlan();
  const region = useRegionStore((state) => state.region);
  const requireSignIn = useRequireSignIn();
  const { draft, route, status, error } = plan;
  const isEdit = Boolean(draft.original);

  const form = useRideForm(plan, ({ id }) => {
    // The stack keeps its keys, so that a browser drops both steps from its history.
    const stack = navigation.getState();
    const detail = { name: "RideDetail", params: { id, offerUpdate: isEdit } };
    navigation.reset({ ...stack, index: 1, routes: [stack.routes[0], detail] });
  });
  const { errors, problem } = form;

  const toRoute = () => navigation.popTo("PlanRoute");
  const frame = {
    title: "Ride details",
    subtitle: "Step 2 of 2",
    onBack: toRoute,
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
  const footer = (
    <>
      {problem && (
        <Banner
          tone="danger"
          text={problem.text}
          actionLabel={problem.onReload && "Reload"}
          onAction={problem.onReload}
        />
      )}
      <Button
        label={isEdit ? "Save" : "Post"}
        disabled={!form.canSave}
        loading={form.isSaving}
        onPress={() => requireSignIn(form.save)}
      />
    </>
  );

  return (
    <Screen {...frame} footer={footer}>
      <Card>
        <TextField
          label="Title"
          value={titleOf(draft)}
          error={errors.title}
          selectTextOnFocus={draft.title === null}
          enterKeyHint="done"
          onChangeText={(title) => setFields({ title })}
        />
        <KickoffField
          value={draft.kickoffLocal}
          ride={ride}
          error={errors.kickoff}
          onChange={(kickoffLocal) => setFields({ kickoffLocal })}
        />
        <RouteWarnings ride={ride} />
        {error && (
          <Banner
            tone="caution"
            text="Couldn't check for roads closed on that date"
            actionLabel="Retry"
            onAction={retryRoute}
          />
        )}
        <TextField
          label="Notes"
          multiline
          value={draft.notes}
          placeholder="Pace, what to bring, where to park"
          hint="The start, the route and the notes are public."
          error={errors.notes}
          onChangeText={(notes) => setFields({ notes })}
        />
      </Card>
      {isEdit && (
        <Banner text="Riders who are going are told when the kickoff, route or notes change." />
      )}
      <DayPlan
        ride={ride}
        rows={plan.rows}
        drawing={plan.drawing}
        region={region}
        onPause={pauseAt}
      />
    </Screen>
  );
}
