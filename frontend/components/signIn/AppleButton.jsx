import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import { StyleSheet, Text } from "react-native";
import { radius, size, type } from "@/constants/theme";

export default function AppleButton({ onToken, onFailure }) {
  async function signIn() {
    try {
      const { identityToken } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      await onToken(identityToken);
    } catch (error) {
      if (error.code !== "ERR_REQUEST_CANCELED") onFailure(error);
    }
  }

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
