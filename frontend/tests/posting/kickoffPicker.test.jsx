import DateTimePicker from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import KickoffPicker from "@/components/posting/KickoffPicker";

jest.mock("@react-native-community/datetimepicker", () => () => null);

describe("the phone's kickoff picker", () => {
  const picker = () => screen.UNSAFE_getByType(DateTimePicker).props;

  test("shows and returns the wall clock, whatever the phone's zone", () => {
    const onChange = jest.fn();
    render(<KickoffPicker value="2027-03-28T01:30" onChange={onChange} />);
    expect(picker()).toMatchObject({
      timeZoneName: "UTC",
      value: new Date("2027-03-28T01:30:00Z"),
    });
    picker().onValueChange({}, new Date("2027-04-04T10:15:00Z"));
    expect(onChange).toHaveBeenCalledWith("2027-04-04T10:15");
  });
});
