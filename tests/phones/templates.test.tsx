import { act, screen } from "@testing-library/react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { aCategory, aTemplate, idOf } from "../support/builders";
import { fakeKeyboard } from "./support/keyboard";
import { doubleTap, launchApp, press, settle, storedRecords, type } from "./support/launchApp";

const records = {
  categories: [aCategory("Events")],
  templates: ["Invite", "Thanks"].map((title, sortIndex) =>
    aTemplate(title, "Hi", { categoryId: idOf("Events"), sortIndex })
  )
};

const list = () => screen.UNSAFE_getByType(DraggableFlatList).props;
const handle = (title) => screen.getByTestId(`drag-${title}`, { includeHiddenElements: true });

async function grab(title) {
  act(() => handle(title).props.onResponderGrant());
  await settle();
}

it("dismisses a keyboard that is already up, so that Discard changes can be seen", async () => {
  await launchApp("/templates");
  await press("New template");
  await type("Title", "Invite");
  expect(fakeKeyboard.isUp).toBe(true);

  await press("Back");

  expect(screen.getByRole("heading", { name: "Discard changes?" })).toBeVisible();
  expect(fakeKeyboard.isUp).toBe(false);
});

it("leaves scrolling to the list, and lets go of a row when scrolling takes the touch", async () => {
  await launchApp("/templates", { records });
  expect(list().activationDistance).toBeUndefined();
  await grab("Invite");
  expect(screen.getByTestId("lifted-row")).toBeOnTheScreen();

  act(() => list().onScrollBeginDrag());
  await settle();

  expect(screen.queryByTestId("lifted-row")).toBeNull();
  expect(screen.getByTestId("reorder-list").props.scrollEnabled).toBe(true);
});

it("redraws the rows that moved aside for a drop above the first heading", async () => {
  await launchApp("/templates", { records });
  const heading = () => screen.getByRole("heading", { name: "Events" });
  const [oldHeading, oldBelow] = [heading(), handle("Thanks")];
  await grab("Invite");

  act(() => list().onDragEnd({ from: 1, to: 0 }));
  await settle();

  expect(heading() === oldHeading).toBe(false);
  expect(handle("Thanks") === oldBelow).toBe(true);
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

it("stops a double tap at the question, and undoes a category's deletion", async () => {
  await launchApp("/template/categories", { records });
  await press("Events, 2 templates");
  await doubleTap("Delete category");
  expect(await storedRecords("categories")).toHaveLength(1);

  await settle(1000);
  await press("Delete category");
  expect(await storedRecords("categories")).toEqual([]);
  await press("Undo");
  expect(screen.getByRole("button", { name: "Events, 2 templates" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Keep category" })).toBeNull();
});
