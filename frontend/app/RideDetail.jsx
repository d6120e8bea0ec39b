import { selectionAsync } from "expo-haptics";
import { useEffect, useRef, useState } from "react";
import { currentNewsOf, isUpcoming, progressOf } from "#rules";
import Attendees from "@/components/detail/Attendees";
import CancelSheet from "@/components/detail/CancelSheet";
import LinkCard from "@/components/detail/LinkCard";
import MeetingPoint from "@/components/detail/MeetingPoint";
import MessageSheet from "@/components/detail/MessageSheet";
import NavigationChooser from "@/components/detail/NavigationChooser";
import OrganizerActions from "@/components/detail/OrganizerActions";
import RideBanners from "@/components/detail/RideBanners";
import RideDay from "@/components/detail/RideDay";
import RideHeading from "@/components/detail/RideHeading";
import RideMap from "@/components/detail/RideMap";
import RideMenu from "@/components/detail/RideMenu";
import RideNews from "@/components/detail/RideNews";
import RouteOverview from "@/components/detail/RouteOverview";
import RsvpBar from "@/components/detail/RsvpBar";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import IconButton from "@/components/shared/IconButton";
import SavedBanner from "@/components/shared/SavedBanner";
import Screen from "@/components/shared/Screen";
import { READER } from "@/config/reader";
import useOpenPlanner from "@/hooks/planner/useOpenPlanner";
import useIsWide from "@/hooks/useIsWide";
import { ifOnline, useNetworkStore } from "@/stores/network";
import { offerNotifications } from "@/stores/notices";
import {
  chooseWayToNavigate,
  hideOrganizer,
  isByOneOf,
  showOrganizer,
  usePreferencesStore,
} from "@/stores/preferences";
import { useRegionStore } from "@/stores/region";
import {
  cancelRide,
  messageRiders,
  reportRide,
  withWholeRide,
  isWholeRide,
} from "@/stores/rides";
import { setRsvp } from "@/stores/rsvp";
import { copyLink, sendGpx, shareRide, shareUpdate } from "@/stores/sharing";
import { showToast } from "@/stores/toast";

const REPORT_MAILED = { text: "Report sent. Thank you", tone: "success" };
const REPORT_LOGGED = {
  title: "Nobody was mailed",
  text: "This server has no address for reports, so it only noted yours in its log. Tell whoever runs it",
};

/**
 * Ride detail, once there is a ride to show. `onTold` is called when its riders
 * have been sent news. `isReporting` is the screen's, as a link can ask for it.
 */
export default function RideDetail(props) {
  const { frame, ride, rider, going, now, status, offerUpdate, onTold } = props;
  const { isReporting, onReporting } = props;
  const [sheet, setSheet] = useState(null);
  const scrollRef = useRef(null);
  const region = useRegionStore((state) => state.region);
  const online = useNetworkStore((state) => state.online);
  const { hiddenOrganizers, wayToNavigate } = usePreferencesStore();
  const isWide = useIsWide();
  const planner = useOpenPlanner();
  const organizing = ride.organizerId === rider?.id;
  const upcoming = isUpcoming(ride, now);
  const progress = progressOf(ride, now, READER);
  const news = currentNewsOf(ride, now, READER, Infinity);
  const isLoading = online && !status.error;
  const hasMap = isWholeRide(ride) || isLoading;
  const expectsNews = (going || organizing) && upcoming;

  useEffect(() => {
    if (expectsNews) offerNotifications();
  }, [expectsNews]);

  const openSheet = (name) => () => ifOnline(() => setSheet(name));
  const closeSheet = () => setSheet(null);
  const openPlanner = (open) => () => ifOnline(() => withWholeRide(ride, open));

  function rsvp(wanted) {
    selectionAsync().catch(() => {});
    setRsvp({ id: ride.id }, wanted);
  }

  function offerSharing() {
    closeSheet();
    onTold();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  async function cancel(reason) {
    await cancelRide(ride.id, reason);
    offerSharing();
  }

  async function sendMessage(message) {
    await messageRiders(ride.id, message);
    showToast({ text: "Message sent", tone: "success" });
    offerSharing();
  }

  function closeMenu() {
    closeSheet();
    if (isReporting) onReporting(false);
  }

  async function report(reason) {
    const { isMailed } = await reportRide(ride.id, reason);
    closeMenu();
    showToast(isMailed ? REPORT_MAILED : REPORT_LOGGED);
  }

  function rideAgain() {
    closeSheet();
    openPlanner(planner.rideAgain)();
  }

  const linkCard = (
    <LinkCard
      ride={ride}
      organizing={organizing}
      onShareUpdate={news.length > 0 && (() => shareUpdate(ride))}
      onCopy={() => copyLink(ride.shareUrl)}
    />
  );

  const footer = organizing ? (
    <OrganizerActions
      ride={ride}
      now={now}
      onEdit={openPlanner(planner.edit)}
      onCancel={openSheet("cancel")}
      onShare={() => shareRide(ride)}
      onMessage={openSheet("message")}
    />
  ) : (
    <RsvpBar
      goingCount={ride.goingCount}
      going={going}
      isClosed={!upcoming}
      isCanceled={Boolean(ride.canceledAt)}
      isChecking={isLoading || status.refreshing}
      onRsvp={rsvp}
      onCheck={() => ifOnline(status.refresh)}
      onShare={() => shareRide(ride)}
    />
  );

  return (
    <Screen
      {...frame}
      action={
        !organizing && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More"
            onPress={() => setSheet("menu")}
          />
        )
      }
      map={
        isWide &&
        hasMap && <RideMap ride={ride} region={region} interactive controls />
      }
      footer={footer}
      scrollRef={scrollRef}
    >
      <SavedBanner
        online={online}
        error={status.error}
        note={
          online || ride.changes
            ? null
            : "Any notes or messages will show when you reconnect"
        }
        onRetry={status.refresh}
      />
      {organizing && offerUpdate ? (
        <Banner
          icon="chatbubbles-outline"
          text="Let the club's chat know"
          actionLabel="Share update"
          onAction={() => shareUpdate(ride)}
        />
      ) : null}
      <RideBanners ride={ride} now={now} />
      <RideHeading ride={ride} now={now} />
      {news.length > 0 && <RideNews ride={ride} news={news} now={now} />}
      {organizing && upcoming && (
        <Button
          label="Message riders"
          icon="chatbubble-ellipses-outline"
          variant="secondary"
          compact
          onPress={openSheet("message")}
        />
      )}
      <MeetingPoint ride={ride} progress={progress} />
      {!isWide && hasMap && <RouteOverview ride={ride} region={region} />}
      <RideDay ride={ride} progress={progress} />
      <Attendees ride={ride} riderId={rider?.id} />
      {!ride.canceledAt && (
        <NavigationChooser
          ride={ride}
          chosenId={wayToNavigate}
          onChoose={chooseWayToNavigate}
          onSendGpx={(url) => sendGpx(ride, url)}
        />
      )}
      {organizing ? (
        <>
          {linkCard}
          <Button
            label="Ride this again"
            icon="repeat-outline"
            variant="secondary"
            onPress={rideAgain}
          />
        </>
      ) : (
        <RideMenu
          visible={sheet === "menu"}
          isReporting={isReporting}
          isHidden={isByOneOf(hiddenOrganizers, ride)}
          onRideAgain={rideAgain}
          onStartReport={() => ifOnline(() => onReporting(true))}
          onReport={report}
          onHide={() => hideOrganizer(ride.organizer)}
          onShow={() => showOrganizer(ride.organizer)}
          onClose={closeMenu}
        >
          {linkCard}
        </RideMenu>
      )}
      <MessageSheet
        visible={organizing && sheet === "message"}
        goingCount={ride.goingCount}
        isUpcoming={upcoming}
        onSend={sendMessage}
        onClose={closeSheet}
      />
      <CancelSheet
        visible={organizing && sheet === "cancel" && !ride.canceledAt}
        onMessage={sendMessage}
        onCancelRide={cancel}
        onClose={closeSheet}
      />
    </Screen>
  );
}
