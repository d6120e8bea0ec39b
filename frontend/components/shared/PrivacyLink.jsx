import { SERVER_URL } from "@/config/server";
import { linkTo } from "@/platform/links";
import Button from "./Button";

export default function PrivacyLink() {
  return (
    <Button
      label="Privacy and contact"
      variant="quiet"
      compact
      {...linkTo(`${SERVER_URL}/privacy`)}
    />
  );
}
