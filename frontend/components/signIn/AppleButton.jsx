import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import Constants from "expo-constants";
import { StyleSheet, Text } from "react-native";
import { radius, size, type } from "@/constants/theme";
import { askApple } from "@/platform/appleSignIn";

export default function AppleButton({ onAnswer, onFailure }) {
  if (!Constants.expoConfig.extra.appleSignIn) return null;

  const signIn = () =>
    askApple()
      .then((answer) => answer && onAnswer(answer))
      .catch(onFailure);

  return (
    <>
      <Text style={styles.or}>or</Text>
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={AppleAuthenticationButtonStyle.BLACK}
        cornerRadius={radius.control}
        onPress={signIn}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  or: { ...type.detail, textAlign: "center" },
  button: { height: size.control },
});
