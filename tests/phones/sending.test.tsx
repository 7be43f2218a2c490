import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, Platform } from "react-native";
import { DOUBLE_TAP_MS } from "@/components/ui/doubleTap";
import { STOP_WINDOW_MS } from "@/services/sending/queueRunner";
import { aContact, someTags } from "../support/builders";
import { fakeClipboard } from "./fakes/expo-clipboard";
import { fakeAddressBook } from "./fakes/expo-contacts";
import { fakeSms } from "./fakes/expo-sms";
import { launchApp, press, settle, type } from "./support/launchApp";

const isAndroid = Platform.OS === "android";
const onIos = isAndroid ? () => {} : test;

const people = [
  aContact("Ana Diaz", "+1 (202) 555-0101"),
  aContact("Bob Ek", "202-555-0102"),
  aContact("Cy Fox", "202.555.0103 x7")
];

const sentTo = () => fakeSms.sheets.map((sheet) => sheet.numbers.join());

async function closeSheet(action, androidAnswer?) {
  fakeSms.close(action);
  await settle();
  if (isAndroid && androidAnswer) await press(androidAnswer);
  if (!isAndroid && action === "cancel") await settle(STOP_WINDOW_MS);
}

async function previewForEveryone(message = "Hi {First Name}", mode = "Individual", book = people) {
  fakeAddressBook.set(book);
  await launchApp("/contacts");
  await type("Search contacts", "555");
  await press("Text filtered");
  await type("Message", message);
  await press(mode, "radio");
  await press("Preview");
}

test("the core job: tag people, filter by the parent tag, preview, send, and see the summary", async () => {
  fakeAddressBook.set([...people, aContact("Dee Untagged", "202-555-0104")]);
  await launchApp("/contacts", { records: { tags: someTags("Clients", "Clients>Hot") } });
  await press("Select");
  for (const name of [/^Ana/, /^Bob/, /^Cy/]) await press(name, "checkbox");
  await press("Add tags");
  await press("Hot, level 2", "checkbox");
  await press(/^Save/);

  await press("Clients", "checkbox");
  await press("Text filtered");
  await type("Message", "Hi {First Name}");
  await press("Preview");
  await press(/^Edit text to Bob Ek/);
  await type("Text to Bob Ek", "Bobby!");
  const send = screen.getByRole("button", { name: "Send 3 texts" });
  await act(async () => [1, 2].forEach(() => fireEvent.press(send)));
  await settle();
  expect(fakeSms.sheets).toHaveLength(1);

  await closeSheet("send", "Sent, open next");
  await closeSheet("cancel", "Not sent");
  await closeSheet("send", "Sent, finish");
  expect(fakeSms.sheets).toEqual([
    { numbers: ["+12025550101"], body: "Hi Ana" },
    { numbers: ["2025550102"], body: "Bobby!" },
    { numbers: ["2025550103"], body: "Hi Cy" }
  ]);
  expect(screen.getByText("2 sent, 1 cancelled")).toBeOnTheScreen();

  await launchApp("/send/history");
  expect(screen.getAllByRole("button", { name: /^\d sent/ })).toHaveLength(1);
});

test("a kill during the second sheet asks about it, and never reopens the first", async () => {
  await previewForEveryone();
  await press("Send 3 texts");
  await closeSheet("send", "Sent, open next");
  fakeSms.killApp();

  await launchApp("/send");
  await press("Open paused batch");
  expect(screen.getByText("Did the text to Bob Ek go?")).toBeOnTheScreen();
  expect(fakeSms.sheets).toHaveLength(2);
  await press("Sent, open next");
  expect(sentTo()).toEqual(["+12025550101", "2025550102", "2025550103"]);
});

test("a group is one sheet of bare numbers with its hand edit, and only Android is told to check them", async () => {
  await previewForEveryone("Party at 8", "Group");
  expect(screen.queryByText(/Check the recipients/) !== null).toBe(isAndroid);
  await press(/^Edit text to the group/);
  await type("Text to the group", "Party at 9");
  await press("Send group text");
  expect(fakeSms.sheets).toEqual([
    { numbers: ["+12025550101", "2025550102", "2025550103"], body: "Party at 9" }
  ]);
});

test("450 people are texted once each, with a restart between batches", async () => {
  const numbers = Array.from({ length: 450 }, (_, n) => `+1202555${1000 + n}`);
  const crowd = numbers.map((number, n) => aContact(`P${100 + n}`, number));
  await previewForEveryone("Hi {First Name}", "Individual", crowd);

  for (const [button, count] of [
    ["Send 450 texts", 200],
    ["Send next 200", 200],
    ["Send next 50", 50]
  ]) {
    await press(button);
    for (let turn = 0; turn < count; turn += 1) {
      fakeSms.close("send");
      await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_MS + 50));
      if (isAndroid) await act(async () => fireEvent.press(screen.getByText(/^Sent, /)));
    }
    await settle();
    expect(screen.getByText(`${count} sent`)).toBeOnTheScreen();
    await launchApp("/send");
  }
  expect(sentTo()).toEqual(numbers);
  expect(screen.queryByText(/waiting/)).toBeNull();
}, 300_000);

onIos("with a screen reader on, a cancelled sheet waits for a tap", async () => {
  await previewForEveryone();
  await press("Send 3 texts");
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await closeSheet("cancel");
  await settle(60_000);
  expect(fakeSms.sheets).toHaveLength(1);
  await press("Open next");
  expect(fakeSms.sheets).toHaveLength(2);
});

test("a message is saved as a template letter for letter", async () => {
  const message = "See example.com/open%20house?a=1%262";
  fakeAddressBook.set(people);
  await launchApp("/send");
  await type("Message", message);
  await press("Save as template");
  expect(screen.getByLabelText("Template message")).toHaveDisplayValue(message);
});

test("a refused sheet pauses the batch and offers Copy", async () => {
  await previewForEveryone();
  fakeSms[isAndroid ? "hasMessagingApp" : "canText"] = false;
  await press("Send 3 texts");
  expect(screen.getByText("This device can't send text messages")).toBeOnTheScreen();
  expect(screen.getByText("0 sent, 3 pending")).toBeOnTheScreen();
  await press("Copy text to Ana Diaz");
  expect(fakeClipboard.text).toBe("Hi Ana");
});

test("leaving the app stops the queue on iOS, and on Android the app asks and waits", async () => {
  await previewForEveryone();
  await press("Send 3 texts");
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => onChange("background"));
  await closeSheet("send");

  expect(fakeSms.sheets).toHaveLength(1);
  const next = isAndroid ? ["Sent, open next", "Not sent", "Stop"] : ["Resume"];
  for (const name of next) expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

test("leaving the queue's screen records the open sheet and opens no other", async () => {
  await previewForEveryone();
  await press("Send 3 texts");
  await press("Back");
  await closeSheet("send");

  expect(fakeSms.sheets).toHaveLength(1);
  const waiting = `${isAndroid ? 3 : 2} texts are waiting: “Hi {First Name}”`;
  expect(screen.getByText(waiting)).toBeOnTheScreen();
});

onIos("only a failed send is failed: a stuck sheet pauses everyone left", async () => {
  await previewForEveryone();
  await press("Send 3 texts");
  await closeSheet("fail");
  await press("Stop");
  await press("Not sent");
  await press("Resume");

  expect(screen.getByText(/Another message sheet is still open/)).toBeOnTheScreen();
  expect(screen.getByText("0 sent, 1 failed, 2 pending")).toBeOnTheScreen();
});
