import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { aContact, aLink, idOf, someTags } from "../support/builders";
import { fakeAddressBook } from "./fakes/expo-contacts";
import { launchApp, press, settle, storedRecords, type } from "./support/launchApp";

const ana = aContact("Ana Diaz", "+12025550101");

const spokenRows = () =>
  screen.getAllByRole("button", { name: /, level \d/ }).map((row) => row.props.accessibilityLabel);

/** What a screen reader's rotor or actions menu does. */
async function performAction(tagName, label) {
  const row = screen.getByRole("button", { name: new RegExp(`^${tagName}, `) });
  const { name } = row.props.accessibilityActions.find((action) => action.label === label);
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: name } });
  await settle();
}

test("a screen reader hears level, state and counts, and reshapes the tree without dragging", async () => {
  fakeAddressBook.set([ana]);
  const tags = someTags("Clients", "Clients>Hot", "Gym");
  await launchApp("/tags", { records: { tags, contactTags: [aLink("Clients>Hot", ana)] } });

  await performAction("Gym", "Move up");
  expect(spokenRows()).toEqual([
    "Gym, 0 people, level 1",
    "Clients, 1 person, 1 tag, level 1, open",
    "Hot, 1 person, level 2"
  ]);

  await performAction("Clients", "Move to…");
  await press("Hot, level 2");
  expect(screen.getByText("“Clients” can't go inside “Hot”, which is inside it.")).toBeTruthy();
  fireEvent.press(screen.getByLabelText("Gym"));
  await settle();
  await press("Tags inside Clients");

  await launchApp("/tags");
  expect(spokenRows()).toEqual([
    "Gym, 1 person, 1 tag, level 1, open",
    "Clients, 1 person, 1 tag, level 2, closed"
  ]);

  await performAction("Gym", "Delete");
  await press(/^Delete its children too/);
  expect(await storedRecords("contactTags")).toEqual([]);
  await press("Undo");
  expect(await storedRecords("tags")).toHaveLength(3);
  expect(await storedRecords("contactTags")).toMatchObject([{ tagId: idOf("Clients>Hot") }]);
});

test("the editor works without contacts access, and asks before losing a typed name", async () => {
  fakeAddressBook.set([], "denied");
  await launchApp("/tags", { records: { tags: someTags("Clients") } });

  await performAction("Clients", "Add tag inside");
  await press("Save");
  expect(screen.getByText("A tag's name can't be empty.")).toBeTruthy();
  await type("Name", " Hot  Leads ");
  await press("Back");
  await press("Keep editing");
  await press("Save");

  expect(spokenRows()).toEqual(["Clients, 1 tag, level 1, open", "Hot Leads, level 2"]);
});

test("Add people fills a tag, and Undo's bar waits for a screen reader", async () => {
  const isReaderOn = jest.spyOn(AccessibilityInfo, "isScreenReaderEnabled").mockResolvedValue(true);
  fakeAddressBook.set([ana]);
  await launchApp("/tags", { records: { tags: someTags("Gym", "Work") } });

  await performAction("Gym", "Add people");
  await press(/^Ana Diaz/, "checkbox");
  await press("Add 1 person");
  await settle(20_000);
  expect(screen.getByText("Added “Gym” to Ana Diaz.")).toBeTruthy();

  isReaderOn.mockResolvedValue(false);
  await performAction("Gym", "Move down");
  await settle(20_000);
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();

  await press("Undo recent changes");
  await press("Undo this change");
  await press("Undo this change");
  await press("Done");
  expect(spokenRows()).toEqual(["Gym, 0 people, level 1", "Work, 0 people, level 1"]);
});

test("the tree lets go of a row when scrolling takes the touch", async () => {
  await launchApp("/tags", { records: { tags: someTags("Gym", "Work") } });
  const handle = screen.getByTestId(`drag-${idOf("Gym")}`, { includeHiddenElements: true });
  act(() => handle.props.onResponderGrant());
  await settle();
  expect(screen.getByTestId("tag-tree").props.scrollEnabled).toBe(false);

  act(() => screen.UNSAFE_getByType(DraggableFlatList).props.onScrollBeginDrag());
  await settle();

  expect(screen.queryByTestId("drop-caption")).toBeNull();
  expect(screen.getByTestId("tag-tree").props.scrollEnabled).toBe(true);
});
