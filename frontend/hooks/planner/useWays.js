import { lineKeyOf } from "#rules";
import { findWays } from "@/stores/planner/suggestions";
import useAnswer from "./useAnswer";

const findForLeg = async (body, signal) => ({
  ...(await findWays(body, signal)),
  leg: body.leg,
});

/**
 * The `ways` of one leg, or of none when `leg` is null. `taken` is the one that
 * is the plan now: the list stays as it is while the rider tries them.
 */
export default function useWays({ draft, request, route, isReady }, leg) {
  const isOpen = leg !== null;
  const lineKey = isOpen && request && lineKeyOf(draft.plan);
  // Two ways may have the same points, one of them held to other roads.
  const isTaken = ({ plan, polyline }) =>
    lineKeyOf(plan) === lineKey && (!isReady || polyline === route.polyline);
  const takenOf = (found) =>
    found?.leg === leg ? found.choices.find(isTaken) : undefined;

  const body = isReady ? { ...request.body, leg } : null;
  const { value, ...answer } = useAnswer(findForLeg, body, {
    isOpen,
    covers: takenOf,
  });
  const current = answer.isCurrent ? value : null;
  return {
    ...answer,
    ways: current?.choices,
    note: current?.note,
    taken: takenOf(current),
  };
}
