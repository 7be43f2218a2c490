import { screen } from "@testing-library/react-native";
import { aContact, aLink, idOf, someTags } from "../support/builders";
import { fakeAddressBook } from "./fakes/expo-contacts";
import { launchApp, press, type } from "./support/launchApp";

const texts = () => screen.getAllByTestId("text-bubble").map((bubble) => bubble.props.children);

test("Preview passes over a fax, fixes a greeting, and follows an edit of the contact", async () => {
  const phones = [
    { label: "homeFax", number: "+12025550111" },
    { label: "home", number: "+12025550112" }
  ];
  const people = [
    aContact("AARON Ames", "+12025550101"),
    aContact("bob Ek", "+12025550102"),
    aContact("Cy Fox", "", { phones })
  ];
  fakeAddressBook.set(people);
  const records = {
    tags: someTags("Buyers"),
    contactTags: people.map((one) => aLink("Buyers", one))
  };
  await launchApp(`/contacts?tags=${idOf("Buyers")}`, { records });
  await press("Text filtered");
  await type("Message", "Hi {{First Name}}");
  await press("Use {First Name}");
  await press("Preview");
  expect(screen.getByText("+12025550112")).toBeTruthy();

  await press("Use “Aaron” for AARON Ames");
  await press("More for bob Ek");
  await press("Edit contact");
  await type("First name", "Bobby");
  await press("Save");
  await press("Leave out all: 1 with no mobile number");
  expect(texts()).toEqual(["Hi Aaron", "Hi Bobby"]);
  expect(screen.getByRole("button", { name: "Send 2 texts" })).toBeTruthy();
});
