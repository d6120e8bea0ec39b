import { Text, View } from "react-native";
import { FIELDS, LIMITS, textLength } from "#rules";
import Button from "@/components/shared/Button";
import Card from "@/components/shared/Card";
import Row from "@/components/shared/Row";
import Sheet from "@/components/shared/Sheet";
import TapShield from "@/components/shared/TapShield";
import TextField from "@/components/shared/TextField";
import { type } from "@/constants/theme";
import useFieldForm from "@/hooks/useFieldForm";

const HIDE = {
  icon: "eye-off-outline",
  label: "Hide this organizer",
  detail: "Keeps their rides out of Discover",
};

const SHOW = {
  icon: "eye-outline",
  label: "Show this organizer again",
  detail: "Their rides are hidden from Discover",
};

function ReportForm({ field, busy, submit }) {
  return (
    <>
      <Text style={type.body}>
        A report is for whoever runs this server, who can take the ride down. It
        doesn&apos;t say who you are.
      </Text>
      <TextField
        {...field}
        onSubmitEditing={undefined}
        label="What is wrong? (optional)"
        hint={`${textLength(field.value)} of ${LIMITS.reportReason.max} characters`}
        placeholder="It's an advert, not a ride"
        multiline
      />
      <Button label="Send report" loading={busy} onPress={submit} />
    </>
  );
}

/**
 * A rider's rarer actions, over those of the link in `children`. The report
 * form takes the menu's place in the same sheet, since iOS can't open one modal
 * while another closes. It stays mounted, so that an unsent report is not lost.
 */
export default function RideMenu(props) {
  const { visible, isReporting, isHidden, children, onClose } = props;
  const { onRideAgain, onStartReport, onReport, onHide, onShow } = props;
  const form = useFieldForm(FIELDS.reportReason, send);

  async function send(reason) {
    await onReport(reason);
    form.field.onChangeText("");
  }

  return (
    <Sheet
      visible={visible || isReporting}
      title={isReporting ? "Report this ride" : "More"}
      onClose={onClose}
    >
      {isReporting ? (
        <ReportForm {...form} />
      ) : (
        <>
          <Card>
            <View>
              <Row
                icon="repeat-outline"
                label="Ride this again"
                detail="Post your own ride on this route"
                onPress={onRideAgain}
                aria-label="Ride this again"
              />
              <Row
                icon="flag-outline"
                label="Report this ride"
                onPress={onStartReport}
              />
              <Row
                {...(isHidden ? SHOW : HIDE)}
                onPress={isHidden ? onShow : onHide}
              />
            </View>
          </Card>
          {children}
        </>
      )}
      <TapShield key={`${isReporting} ${isHidden}`} />
    </Sheet>
  );
}
