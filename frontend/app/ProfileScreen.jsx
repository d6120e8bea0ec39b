import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { MESSAGES, isUpcoming } from "#rules";
import HiddenOrganizers from "@/components/profile/HiddenOrganizers";
import NotificationSettings from "@/components/profile/NotificationSettings";
import PageCard from "@/components/profile/PageCard";
import Avatar from "@/components/shared/Avatar";
import Banner from "@/components/shared/Banner";
import Card from "@/components/shared/Card";
import Figures from "@/components/shared/Figures";
import PrivacyLink from "@/components/shared/PrivacyLink";
import Row from "@/components/shared/Row";
import Screen from "@/components/shared/Screen";
import Sheet from "@/components/shared/Sheet";
import NameForm from "@/components/signIn/NameForm";
import SignInInvitation from "@/components/signIn/SignInInvitation";
import { space, type } from "@/constants/theme";
import useLiveLoad from "@/hooks/useLiveLoad";
import useNow from "@/hooks/useNow";
import { confirm } from "@/platform/confirm";
import { loadMyStats, myRidesOf, useMyRidesStore } from "@/stores/myRides";
import { ifOnline } from "@/stores/network";
import {
  offerNotifications,
  openNotificationSettings,
  useNoticesStore,
} from "@/stores/notices";
import { forgetDrafts } from "@/stores/planner/drafts";
import { showOrganizer, usePreferencesStore } from "@/stores/preferences";
import { useRidesStore } from "@/stores/rides";
import {
  deleteAccount,
  deletePage,
  promptSignIn,
  refreshUser,
  savePage,
  selectRider,
  signOut,
  updateUser,
  useSessionStore,
} from "@/stores/session";
import { copyLink, sharePage } from "@/stores/sharing";
import { showFailure } from "@/stores/toast";

const HEADING = { title: "Profile", subtitle: "Your riding and your settings" };
const STATS = {
  joined: "Rides joined",
  upcoming: "Upcoming",
  posted: "Rides posted",
};

const loadProfile = () => Promise.all([loadMyStats(), refreshUser()]);

async function askToSignOut() {
  const sure = await confirm({
    title: "Sign out?",
    message: "Your rides and RSVPs stay as they are.",
    confirmLabel: "Sign out",
  });
  if (!sure) return;
  signOut();
  forgetDrafts();
}

async function askToDeletePage() {
  const sure = await confirm({
    title: "Delete your page?",
    message:
      "Its address stops working for good, wherever it is pinned. Calendars that follow it hear of no more changes. Your rides and their own links stay.",
    confirmLabel: "Delete page",
  });
  if (sure) await deletePage().catch(showFailure);
}

async function askToDelete() {
  const sure = await confirm({
    title: "Delete your account?",
    message: `Your coming rides are canceled, and their riders are told. Your name, e-mail address, RSVPs, saved routes and page are erased. Of each ride you posted, only the date, the town, the figures and who joined stay, under “${MESSAGES.formerRider}”. This can't be undone.`,
    confirmLabel: "Delete account",
  });
  if (sure) await deleteAccount().catch(showFailure);
}

export default function ProfileScreen() {
  const [naming, setNaming] = useState(false);
  const rider = useSessionStore(selectRider);
  const stats = useMyRidesStore((state) => state.stats);
  const permission = useNoticesStore((state) => state.permission);
  const byId = useRidesStore((state) => state.byId);
  const now = useNow();
  // The counts move when a ride is joined, posted or canceled, anywhere, and when one starts.
  const counted = myRidesOf(byId, rider, now).live.map((ride) => [
    ride.id,
    isUpcoming(ride, now),
  ]);
  const { error, refresh } = useLiveLoad(loadProfile, {
    trigger: String([rider?.id, counted]),
  });
  const hidden = usePreferencesStore((state) => state.hiddenOrganizers);
  if (naming && !rider) setNaming(false);

  const hiddenOrganizers = (
    <HiddenOrganizers organizers={hidden} onShow={showOrganizer} />
  );

  if (!rider) {
    return (
      <SignInInvitation
        heading={HEADING}
        icon="person-outline"
        title="You're browsing as a guest"
        text="Sign in to join rides, post your own and get reminders."
        onSignIn={promptSignIn}
      >
        {hiddenOrganizers}
        <PrivacyLink />
      </SignInInvitation>
    );
  }

  async function rename(displayName) {
    await updateUser({ displayName });
    setNaming(false);
  }

  return (
    <Screen {...HEADING}>
      <View style={styles.identity}>
        <Avatar name={rider.displayName} size={64} />
        <Text style={styles.name}>{rider.displayName}</Text>
      </View>
      {error && (
        <Banner
          tone="caution"
          icon="cloud-offline-outline"
          text={error.message}
          actionLabel="Retry"
          onAction={refresh}
        />
      )}
      <Card>
        <Figures
          figures={Object.entries(STATS).map(([key, label]) => ({
            label,
            value: stats?.[key] ?? "–",
          }))}
        />
      </Card>
      {rider.page !== undefined && (
        <PageCard
          page={rider.page}
          onSave={savePage}
          onShare={() => sharePage(rider.page)}
          onCopy={() => copyLink(rider.page.url)}
          onDelete={() => ifOnline(askToDeletePage)}
        />
      )}
      <NotificationSettings
        enabled={rider.pushEnabled}
        permission={permission}
        onChange={(pushEnabled) =>
          updateUser({ pushEnabled }).catch(showFailure)
        }
        onAllow={offerNotifications}
        onOpenSettings={openNotificationSettings}
      />
      {hiddenOrganizers}
      <Card title="Account">
        <View>
          <Row
            icon="pencil-outline"
            label="Edit name"
            onPress={() => setNaming(true)}
          />
          <Row
            icon="log-out-outline"
            label="Sign out"
            danger
            onPress={askToSignOut}
          />
          <Row
            icon="trash-outline"
            label="Delete account"
            danger
            onPress={() => ifOnline(askToDelete)}
          />
        </View>
      </Card>
      <PrivacyLink />
      <Sheet
        visible={naming}
        title="Edit name"
        onClose={() => setNaming(false)}
      >
        <NameForm name={rider.displayName} onSubmit={rename} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: space.sm, paddingBottom: space.xs },
  name: { ...type.heading, maxWidth: "100%", textAlign: "center" },
});
