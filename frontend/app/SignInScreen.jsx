import { useEffect, useState } from "react";
import Emblem from "@/components/shared/Emblem";
import Screen from "@/components/shared/Screen";
import AppleButton from "@/components/signIn/AppleButton";
import CodeStep from "@/components/signIn/CodeStep";
import EmailStep from "@/components/signIn/EmailStep";
import NameForm from "@/components/signIn/NameForm";
import {
  dropPrompt,
  fetchSignInMethods,
  requestCode,
  selectRider,
  signInWithApple,
  signInWithCode,
  updateUser,
  useSessionStore,
} from "@/stores/session";
import { showFailure, showToast } from "@/stores/toast";

export default function SignInScreen({ navigation }) {
  const [methods, setMethods] = useState({ apple: false, mail: true });
  const [email, setEmail] = useState("");
  const [codeSent, setCodeSent] = useState(false);
  const verified = useSessionStore((state) => Boolean(state.user));
  const done = useSessionStore((state) => Boolean(selectRider(state)));
  const reason = useSessionStore((state) => state.prompt?.reason);

  useEffect(() => {
    // Without an answer the e-mail form still shows, and reports its own failures.
    fetchSignInMethods().then(setMethods, () => {});
    return dropPrompt;
  }, []);

  useEffect(() => {
    if (!done) return;
    const { prompt } = useSessionStore.getState();
    navigation.goBack();
    prompt?.then?.();
  }, [done, navigation]);

  async function sendCode(address) {
    await requestCode(address);
    setEmail(address);
    setCodeSent(true);
  }

  const resend = () =>
    requestCode(email).then(
      () => showToast({ text: "A new code is on its way", tone: "success" }),
      showFailure,
    );

  if (verified && !done) {
    return (
      <Screen
        key="name"
        title="Welcome"
        subtitle="What should other riders call you?"
        onBack={navigation.goBack}
      >
        <Emblem icon="happy-outline" />
        <NameForm onSubmit={(displayName) => updateUser({ displayName })} />
      </Screen>
    );
  }
  if (codeSent) {
    return (
      <Screen
        key="code"
        title="Check your e-mail"
        subtitle="Enter the code we sent"
        onBack={() => setCodeSent(false)}
      >
        <Emblem icon="mail-open-outline" />
        <CodeStep
          email={email}
          mailed={methods.mail !== false}
          onSubmit={(code) => signInWithCode(email, code)}
          onResend={resend}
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
      <Emblem icon="mail-outline" />
      <EmailStep email={email} onSubmit={sendCode} />
      {methods.apple && (
        <AppleButton onToken={signInWithApple} onFailure={showFailure} />
      )}
    </Screen>
  );
}
