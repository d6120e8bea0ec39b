/** Apple's web sign-in loads a script from Apple, and the web build contacts no other host. */
export default function AppleButton() {
  return null;
}
