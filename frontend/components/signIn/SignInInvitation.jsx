import EmptyState from "@/components/shared/EmptyState";
import Screen from "@/components/shared/Screen";

/** What a guest sees in place of a tab that needs an account. */
export default function SignInInvitation({
  heading,
  onSignIn,
  children,
  ...invitation
}) {
  return (
    <Screen {...heading}>
      <EmptyState {...invitation} actionLabel="Sign in" onAction={onSignIn} />
      {children}
    </Screen>
  );
}
