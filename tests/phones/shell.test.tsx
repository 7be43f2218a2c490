import { screen } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import { Appearance } from "react-native";
import { aContact, aLink, aTemplate, someTags } from "../support/builders";
import { fakeStorage } from "./fakes/@react-native-async-storage__async-storage";
import { fakeClipboard } from "./fakes/expo-clipboard";
import { fakeAddressBook } from "./fakes/expo-contacts";
import { fakeLinks } from "./fakes/expo-linking";
import { composeAsync } from "./fakes/expo-mail-composer";
import { expectNamedControls, launchApp, press, storedRecords, type } from "./support/launchApp";

const ana = aContact("Ana Diaz", "+12025550101");

const ROUTES = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !file.includes("_layout"))
  .map((file) => `/${file}`.replace(/\([^)]+\)\/|(index)?\.tsx|\+/g, ""))
  .map((route) => route.replace("[id]", encodeURIComponent(ana.deviceContactId)));

it.each(ROUTES)(
  "%s renders, with a heading, and a name and role for each control",
  async (route) => {
    fakeAddressBook.set([ana]);
    await launchApp(route, {
      signedIn: !route.startsWith("/sign-in"),
      records: {
        tags: someTags("Clients", "Clients>Hot"),
        contactTags: [aLink("Clients>Hot", ana)],
        templates: [aTemplate("Invite", "Hi")]
      }
    });

    expect(screen.getAllByRole("heading")).not.toHaveLength(0);
    expect(screen.queryByText("Something went wrong")).toBeNull();
    expectNamedControls();
  }
);

it("shows a way back when stored data can't be read, and loses none of it", async () => {
  await launchApp("/tags", { records: { tags: someTags("Clients") } });
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  const read = jest.spyOn(fakeStorage, "multiGet").mockRejectedValue(new Error("disk I/O error"));
  await launchApp("/tags", { signedIn: false });
  expect(screen.getByText("Something went wrong")).toBeVisible();

  read.mockRestore();
  logged.mockRestore();
  await press("Back to Contacts");

  expect(screen.getByRole("heading", { name: "Contacts" })).toBeVisible();
  expect(await storedRecords("tags")).toHaveLength(1);
});

it("keeps the chosen theme, and gives it to the system's own sheets", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await launchApp("/settings");
  await press("Dark", "radio");
  await launchApp("/settings");

  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

it("sends feedback by the composer, else a mail link, else offers the address", async () => {
  await launchApp("/settings");
  await press("Send feedback");
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ["feedback@example.com"],
    subject: "Group Texting feedback"
  });

  composeAsync.mockRejectedValue(new Error("Mail services are not available"));
  await press("Send feedback");
  expect(fakeLinks.tried).toEqual([
    "mailto:feedback@example.com?subject=Group%20Texting%20feedback"
  ]);

  fakeLinks.missingApps = ["mailto"];
  await press("Send feedback");
  await press("Copy feedback@example.com");
  expect(fakeClipboard.text).toBe("feedback@example.com");
});

it("saves a template in a new category, and opens it in Send", async () => {
  await launchApp("/templates");
  await press("New template");
  await type("Title", "Invite");
  await type("Template message", "Hi {First Name}");
  await press("New category");
  await type("Category name", "Events");
  await press("Save category");
  await press("Save template");

  const [category] = await storedRecords("categories");
  expect(await storedRecords("templates")).toMatchObject([
    { title: "Invite", body: "Hi {First Name}", categoryId: category.id }
  ]);

  await launchApp("/templates");
  await press("Use Invite");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hi {First Name}");
});
