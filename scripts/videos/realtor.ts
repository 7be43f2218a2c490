// The account in every video and screenshot: a realtor's tags and templates, on the practice people.
import { normalizeNumber, primaryPhone } from "@/logic/numbers/phoneNumbers";
import { PRACTICE_PEOPLE } from "@/services/practice/practicePeople";
import { aCategory, aLink, aTemplate, idOf, someTags } from "../../tests/support/builders";

/** First names under each tag's path, in the tree's order. */
export type TaggedPeople = Record<string, readonly string[]>;

export const REALTOR_TAGS: TaggedPeople = {
  Clients: [],
  "Clients>Buyers": ["Aaliyah", "Bea", "Carlos", "Elena", "Grace", "Maya"],
  "Clients>Sellers": ["Amir", "Dana", "Inés"],
  "Open House": ["Bea", "Chloé", "Grace"],
  VIP: ["Aaliyah", "Amir", "Bea", "Tessa"],
  Lenders: ["Hugo", "Keisha"]
};

const TEMPLATES = {
  Invitations: {
    "Open house": "Hi {First Name}, 14 Alder Lane is open on Saturday from 11 to 1. Come by!"
  },
  "Follow-ups": {
    "Rate check": "Hi {First Name}, what is the best fixed rate at {Company} this week?",
    "After a viewing": "Thanks for coming today, {First Name}. What did you think?"
  }
};

function linkTo(tagPath: string, firstName: string) {
  const person = PRACTICE_PEOPLE.find((one) => one.firstName === firstName);
  const phone = person && primaryPhone(person);
  if (!phone) throw new Error(`No practice person called ${firstName} has a number.`);
  const number = normalizeNumber(phone.number, "US");
  return aLink(tagPath, { ...person, phones: [{ ...phone, number }] });
}

export function realtorRecords(tagged: TaggedPeople) {
  return {
    tags: someTags(...Object.keys(tagged)),
    contactTags: Object.entries(tagged).flatMap(([path, names]) =>
      names.map((name) => linkTo(path, name))
    ),
    categories: Object.keys(TEMPLATES).map((name, sortIndex) => aCategory(name, { sortIndex })),
    templates: Object.entries(TEMPLATES).flatMap(([category, bodies]) =>
      Object.entries(bodies).map(([title, body], sortIndex) =>
        aTemplate(title, body, { categoryId: idOf(category), sortIndex })
      )
    )
  };
}
