import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform, VirtualizedList } from "react-native";
import { aContact, aLink, idOf, someTags } from "../support/builders";
import { fakeAddressBook } from "./fakes/expo-contacts";
import { launchApp, press, settle, storedRecords, type } from "./support/launchApp";

const ana = aContact("Ana Diaz", "+12025550101");
const emile = aContact("Émile Roy", "+12025550102");
const kai = aContact("Kai Lund", "+12025550103");

const listed = () =>
  screen.queryAllByTestId("contact-row").map((row) => row.props.accessibilityLabel);

beforeEach(() => fakeAddressBook.set([kai, emile, ana]));

test("filters by a parent tag, searches, and tags a selection with one Undo", async () => {
  const contactTags = [aLink("Clients>Hot", ana), aLink("Clients", emile)];
  await launchApp("/contacts", {
    records: { tags: someTags("Clients", "Clients>Hot", "Gym"), contactTags }
  });
  const gymLinks = async () =>
    (await storedRecords("contactTags")).filter((link) => link.tagId === idOf("Gym"));

  await press("Clients", "checkbox");
  expect(listed()).toEqual(["Ana Diaz, Hot", "Émile Roy, Clients"]);
  await type("Search contacts", "emile");
  expect(screen.getByTestId("match-count")).toHaveTextContent("1 contact");

  await press("Select");
  await press("Select all");
  await press("Add tags");
  fireEvent.press(screen.getAllByRole("checkbox", { name: "Gym" }).at(-1));
  await press("Save tags");
  expect(listed()).toEqual(["Émile Roy, Clients, Gym"]);
  expect(await gymLinks()).toMatchObject([{ contactKey: "Émile Roy|+12025550102" }]);

  await press("Undo");
  expect(await gymLinks()).toEqual([]);
});

test("the rail answers a screen reader and a finger, and the sort order outlasts a restart", async () => {
  const jumps = jest.spyOn(VirtualizedList.prototype, "scrollToIndex");
  await launchApp("/contacts");
  const rail = () => screen.getByRole("adjustable", { name: "Jump to letter" });

  fireEvent(rail(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  expect(rail()).toHaveAccessibilityValue({ text: "B" });
  expect(jumps).toHaveBeenLastCalledWith({ index: 1, animated: false });

  fireEvent(rail(), "layout", { nativeEvent: { layout: { height: 270 } } });
  fireEvent(rail(), "responderGrant", { nativeEvent: { pageY: 205, locationY: 5 } });
  fireEvent(rail(), "responderMove", { nativeEvent: { pageY: 305, locationY: 0 } });
  expect(rail()).toHaveAccessibilityValue({ text: "K" });
  expect(jumps).toHaveBeenLastCalledWith({ index: 2, animated: false });

  await press(/Sort by Date added/);
  await launchApp("/contacts");
  expect(screen.getByRole("button", { name: /^Sorted by Date added/ })).toBeVisible();
  expect(screen.queryByLabelText("Jump to letter")).toBeNull();
});

test("a selection starts by a long press, grows by a screen reader, ignores a canceled touch, and ends", async () => {
  const backListeners = jest.spyOn(BackHandler, "addEventListener");
  await launchApp("/contacts");
  fireEvent(screen.getByRole("button", { name: "Kai Lund" }), "longPress");
  await settle();
  expect(screen.getByRole("checkbox", { name: "Kai Lund" })).toBeChecked();
  fireEvent(screen.getByRole("checkbox", { name: "Ana Diaz" }), "accessibilityAction", {
    nativeEvent: { actionName: "tickUpTo" }
  });
  expect(screen.getByText("3 selected")).toBeVisible();

  const lane = screen.getByTestId("tick-lane", { includeHiddenElements: true });
  fireEvent(lane, "responderGrant", { nativeEvent: { pageY: 220, locationY: 20 } });
  expect(screen.getByText("2 selected")).toBeVisible();
  fireEvent(lane, "responderTerminate");
  expect(screen.getByText("3 selected")).toBeVisible();

  if (Platform.OS === "android") act(() => void backListeners.mock.lastCall[1]());
  else await press("Stop selecting");
  expect(screen.getByRole("button", { name: "Tag your first people" })).toBeEnabled();
});
