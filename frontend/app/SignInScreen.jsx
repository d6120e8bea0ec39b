import { useEffect, useState } from "react";
import { whyNotRsvp } from "#rules";
import Button from "@/components/shared/Button";
import Emblem from "@/components/shared/Emblem";
import PrivacyLink from "@/components/shared/PrivacyLink";
import Screen from "@/components/shared/Screen";
import AppleButton from "@/components/signIn/AppleButton";
import CodeStep from "@/components/signIn/CodeStep";
import EmailStep from "@/components/signIn/EmailStep";
import JoiningRide from "@/components/signIn/JoiningRide";
import NameForm from "@/components/signIn/NameForm";
import useNow from "@/hooks/useNow";
import useRide from "@/hooks/useRide";
import {
  selectRider,
  signInWithApple,
  signInWithCode,
  updateUser,
  useSessionStore,
} from "@/stores/session";
import {
  changeAddress,
  endSignIn,
  fetchSignInMethods,
  sendCode,
  useSignInStore,
} from "@/stores/signIn";
import { showFailure, showToast } from "@/stores/toast";

/** `onClosed` is called once the ride can't be joined, which leaves nothing to sign in for. */
function Joining({ address, onClosed }) {
  const { ride, error } = useRide(address);
  const now = useNow();
  const refusal = ride && whyNotRsvp(ride, null, now)?.message;
  useEffect(() => {
    if (!refusal) return;
    showFailure({ message: refusal });
    onClosed();
  }, [refusal, onClosed]);
  return (ride || !error) && <JoiningRide ride={ride} />;
}

// The server may hold a mail back, and answers every address alike.
const resend = (email) =>
  sendCode(email).then(
    () =>
      showToast({
        text: "We've asked for a new code. If none comes, the last one may still work",
      }),
    showFailure,
  );

async function continueWithApple(answer) {
  const name = await signInWithApple(answer);
  if (!name) return;
  showToast({
    text: `Others see you as ${name}, guests too. You can change that in Profile`,
  });
}

export default function SignInScreen({ navigation }) {
  const [methods, setMethods] = useState({ apple: false, mail: true });
  const { email, codeSent } = useSignInStore();
  const verified = useSessionStore((state) => Boolean(state.user));
  const done = useSessionStore((state) => Boolean(selectRider(state)));
  const { reason, joining } = useSessionStore((state) => state.prompt) ?? {};

  useEffect(() => {
    // Without an answer the e-mail form still shows, and reports its own failures.
    fetchSignInMethods().then(setMethods, () => {});
    return endSignIn;
  }, []);

  useEffect(() => {
    if (!done) return;
    const { prompt } = useSessionStore.getState();
    navigation.goBack();
    prompt?.then?.();
  }, [done, navigation]);

  const heading = (icon) =>
    joining ? (
      <Joining address={joining} onClosed={navigation.goBack} />
    ) : (
      <Emblem icon={icon} />
    );

  if (verified && !done) {
    return (
      <Screen
        key="name"
        title="Welcome"
        subtitle="What should other riders call you?"
        onBack={navigation.goBack}
      >
        {heading("happy-outline")}
        <NameForm onSubmit={(displayName) => updateUser({ displayName })} />
        <Button
          label="Use another address"
          variant="quiet"
          onPress={changeAddress}
        />
      </Screen>
    );
  }
  if (codeSent) {
    return (
      <Screen
        key="code"
        title="Check your e-mail"
        subtitle="Enter the code to sign in"
        onBack={changeAddress}
      >
        {heading("mail-open-outline")}
        <CodeStep
          email={email}
          mailed={methods.mail !== false}
          onSubmit={(code) => signInWithCode(email, code)}
          onResend={() => resend(email)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Sign in"
      subtitle={reason ?? "New here? This makes your account too"}
      onBack={navigation.goBack}
    >
      {heading("mail-outline")}
      <EmailStep email={email} onSubmit={sendCode} />
      {methods.apple && (
        <AppleButton onAnswer={continueWithApple} onFailure={showFailure} />
      )}
      <PrivacyLink />
    </Screen>
  );
}
