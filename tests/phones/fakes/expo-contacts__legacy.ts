import { createInForm } from "./expo-contacts";

/** Android's form is given one text for the name, which it splits by itself. */
export async function presentFormAsync(
  _id,
  { firstName, lastName, phoneNumbers, emails, ...rest }
) {
  const [givenName, ...others] = [firstName, lastName].join(" ").trim().split(" ");
  createInForm({
    givenName,
    familyName: others.pop(),
    middleName: others.join(" ") || undefined,
    company: rest.company,
    phones: phoneNumbers,
    emails: emails.map(({ label, email }) => ({ label, address: email })),
    urlAddresses: rest.urlAddresses
  });
  return 0;
}
