import {
  DefaultTheme,
  NavigationContainer,
  createNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Suspense, lazy, useEffect, useState } from "react";
import { PRODUCT_NAME } from "#rules";
import CrashGuard from "@/components/shared/CrashGuard";
import Loading from "@/components/shared/Loading";
import { colors } from "@/constants/theme";
import { followJoinIntent } from "@/stores/joinIntent";
import { useNoticesStore } from "@/stores/notices";
import { promptForRsvp } from "@/stores/rsvp";
import { currentRider, promptSignIn, useSessionStore } from "@/stores/session";
import { interruptedSignIn } from "@/stores/signIn";
import linking from "./linking";
import RideDetailScreen from "./RideDetailScreen";
import SignInScreen from "./SignInScreen";
import Tabs from "./Tabs";
import Toasts from "./Toasts";

// The planner brings the gesture and animation libraries, which a first visit does not need.
const PlanRouteScreen = lazy(() => import("./PlanRouteScreen"));
const PlanDetailsScreen = lazy(() => import("./PlanDetailsScreen"));

const Stack = createNativeStackNavigator();

const navigationRef = createNavigationContainerRef();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.ground,
    border: colors.border,
  },
};

const documentTitle = {
  formatter: (options) =>
    [options?.title, PRODUCT_NAME].filter(Boolean).join(" · "),
};

const screenLayout = ({ children, navigation, route }) => (
  <CrashGuard onBack={route.name === "Tabs" ? undefined : navigation.goBack}>
    <Suspense fallback={<Loading />}>{children}</Suspense>
  </CrashGuard>
);

/** Carries on with what the public page, or the last launch, left half done. */
function resume({ name, params }) {
  followJoinIntent(name === "RideDetail" ? params.slug : undefined);
  if (currentRider()) return;
  const { joining, codeSent } = interruptedSignIn();
  // A browser reloads at Sign-in's own address, and a phone starts again at Discover.
  if (name !== "SignIn" && !(name === "Discover" && codeSent)) return;
  if (!joining) return promptSignIn();
  // The ride goes under Sign-in, which would forget its step if it were remounted.
  const stack = navigationRef.getRootState();
  const [tabs, ...signIn] = stack.routes;
  const routes = [tabs, { name: "RideDetail", params: joining }, ...signIn];
  navigationRef.reset({ ...stack, index: routes.length - 1, routes });
  promptForRsvp(joining, true);
}

export default function Navigation() {
  const [screen, setScreen] = useState(null);
  const ready = screen !== null;
  const prompt = useSessionStore((state) => state.prompt);
  const opened = useNoticesStore((state) => state.opened);

  useEffect(() => {
    if (ready && prompt) navigationRef.navigate("SignIn");
  }, [ready, prompt]);

  useEffect(() => {
    if (ready && opened)
      navigationRef.navigate("RideDetail", { id: opened.rideId });
  }, [ready, opened]);

  const noteScreen = () => setScreen(navigationRef.getCurrentRoute().name);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={() => {
        noteScreen();
        resume(navigationRef.getCurrentRoute());
      }}
      onStateChange={noteScreen}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="RideDetail"
          component={RideDetailScreen}
          getId={({ params }) => params.id ?? params.slug}
        />
        <Stack.Screen
          name="PlanRoute"
          component={PlanRouteScreen}
          // A pan of the map must never swipe the screen away.
          options={{ title: "Plan ride", gestureEnabled: false }}
        />
        <Stack.Screen
          name="PlanDetails"
          component={PlanDetailsScreen}
          options={{ title: "Plan ride" }}
        />
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: "Sign in", animation: "slide_from_bottom" }}
        />
      </Stack.Navigator>
      <Toasts screen={screen} />
    </NavigationContainer>
  );
}
