// The account in every video and screenshot: a realtor's tags and templates, on the practice people.
import { normalizeNumber, primaryPhone } from "@/logic/numbers/phoneNumbers";
import { PRACTICE_PEOPLE } from "@/services/practice/practicePeople";
import type { Contact } from "@/types/contact";
import {
  aCategory,
  aContact,
  aLink,
  aTemplate,
  idOf,
  someTags
} from "../../tests/support/builders";

/** First names or contact ids under each tag's path, in the tree's order. */
export type TaggedPeople = Record<string, readonly string[]>;

export const REALTOR_TAGS: TaggedPeople = {
  Clients: [],
  "Clients>Buyers": ["Aaliyah", "Bea", "Carlos", "Elena", "Grace", "Maya"],
  "Clients>Sellers": ["Amir", "Dana", "Inés"],
  "Open House": ["Bea", "Chloé", "Grace"],
  VIP: ["Aaliyah", "Amir", "Bea", "Tessa"],
  Lenders: ["Hugo", "Keisha"]
};

export const DEEPER_TAGS: TaggedPeople = {
  ...REALTOR_TAGS,
  "Clients>Buyers>First Home": ["Devon", "June"],
  "Clients>Past Clients": ["Camille", "Felix", "Kai", "Mei", "Omar"]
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

/** The practice people's first and last names, mixed. None sorts before D, where repeats would show. */
export function crowdOf(count: number): Contact[] {
  const named = PRACTICE_PEOPLE.filter(
    ({ firstName = "", lastName }) => firstName >= "D" && lastName
  );
  const areaCodes = [213, 303, 512, 619, 704];
  return Array.from({ length: count }, (_, n) => {
    const round = Math.floor(n / named.length) + 1;
    const { firstName } = named[n % named.length]!;
    const { lastName } = named[(n + round) % named.length]!;
    const number = `(${areaCodes[n % 5]}) 555-0${100 + Math.floor(n / 5)}`;
    return aContact(`${firstName} ${lastName}`, number, { deviceContactId: `crowd-${n}` });
  });
}

function linkTo(tagPath: string, name: string, people: readonly Contact[]) {
  const person = people.find((one) => one.firstName === name || one.deviceContactId === name);
  const phone = person && primaryPhone(person);
  if (!phone) throw new Error(`Nobody called ${name} has a number.`);
  const number = normalizeNumber(phone.number, "US");
  return aLink(tagPath, { ...person, phones: [{ ...phone, number }] });
}

export function realtorRecords(tagged: TaggedPeople, people = PRACTICE_PEOPLE) {
  return {
    tags: someTags(...Object.keys(tagged)),
    contactTags: Object.entries(tagged).flatMap(([path, names]) =>
      names.map((name) => linkTo(path, name, people))
    ),
    categories: Object.keys(TEMPLATES).map((name, sortIndex) => aCategory(name, { sortIndex })),
    templates: Object.entries(TEMPLATES).flatMap(([category, bodies]) =>
      Object.entries(bodies).map(([title, body], sortIndex) =>
        aTemplate(title, body, { categoryId: idOf(category), sortIndex })
      )
    )
  };
}
