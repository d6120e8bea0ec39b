export const USES = ["region", "places", "routing", "fitting", "clock"];

export default function createSuggestionsService() {
  return {};
}
