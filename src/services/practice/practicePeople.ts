import type { Contact, Phone } from "@/types/contact";

const mobile = (number: string): Phone => ({ label: "mobile", number });
const home = (number: string): Phone => ({ label: "home", number });
const work = (number: string): Phone => ({ label: "work", number });

type Person = [
  firstName: string,
  lastName: string,
  company: string,
  phones: Phone[],
  email?: string,
  instagram?: string
];

// All invented. Numbers ending 555-0100 to 555-0199 are reserved for fiction.
// prettier-ignore
const PEOPLE: Person[] = [
  ["Aaliyah", "Brooks", "Lantern Events", [mobile("(202) 555-0101")], "aaliyah@example.com", "aaliyah.example"],
  ["Amir", "Haddad", "Haddad & Sons", [mobile("(312) 555-0102"), work("(312) 555-0152")], "amir@example.com"],
  ["Ana", "Ferreira", "", [home("(415) 555-0103")]],
  ["Bea", "Lindqvist", "Northlight Studio", [mobile("(206) 555-0104")], "bea@example.org", "bea.example"],
  ["Bruno", "Ferreira", "", [home("+1 415 555 0103")]],
  ["Camille", "Roux", "Maple Row Realty", [mobile("(617) 555-0106")], "camille@example.com"],
  ["Carlos", "Mendoza", "Ironbark Gym", [mobile("(305) 555-0107")], "", "carlos.example"],
  ["Chloé", "Marchand", "", [mobile("(504) 555-0108")]],
  ["Dana", "Whitlock", "", [mobile("(202) 555-0143")], "dana@example.com"],
  ["Devon", "Pryce", "Lantern Events", [mobile("(404) 555-0110")]],
  ["Elena", "Sokolova", "Bluefinch Travel", [work("(212) 555-0161"), mobile("(212) 555-0111")], "elena@example.net"],
  ["Émile", "Garnier", "Café Perrin", [mobile("(514) 555-0112")]],
  ["Farah", "Qureshi", "Maple Row Realty", [mobile("(713) 555-0113")], "farah@example.com"],
  ["Felix", "Oduya", "", [mobile("6465550114")]],
  ["Grace", "Tanaka", "Ironbark Gym", [mobile("(808) 555-0115")], "grace@example.org", "grace.example"],
  ["Hannah", "Voss", "", [], "hannah@example.com"],
  ["Hugo", "Almeida", "Tidewater Loans", [mobile("(401) 555-0117")]],
  ["Inés", "Navarro", "Casa Navarro", [mobile("(505) 555-0118")], "ines@example.com"],
  ["Isaac", "Feld", "", [{ label: "iPhone", number: "(917) 555-0119" }]],
  ["Jamal", "Rivers", "The Copper Room", [mobile("(313) 555-0120")], "", "jamal.example"],
  ["June", "Okafor", "Bluefinch Travel", [mobile("(503) 555-0121")], "june@example.net"],
  ["Kai", "Mahoe", "", [mobile("(808) 555-0122")]],
  ["Keisha", "Dunmore", "Tidewater Loans", [mobile("(757) 555-0123"), work("(757) 555-0173")], "keisha@example.com"],
  ["Liam", "O’Quill", "The Copper Room", [mobile("(617) 555-0124")]],
  ["Łukasz", "Wrona", "", [mobile("(773) 555-0125")]],
  ["Maya", "Raman", "Northlight Studio", [mobile("(408) 555-0126")], "maya@example.org", "maya.example"],
  ["Mei", "Zhou", "", [mobile("(626) 555-0127")]],
  ["Noah", "Castellano", "Ironbark Gym", [mobile("(702) 555-0128")]],
  ["Olivia", "Hartwell-Montgomery", "Hartwell, Montgomery & Partners Interiors", [mobile("(615) 555-0129")], "olivia@example.com"],
  ["Omar", "Siddiq", "", [mobile("+1 469 555 0130")]],
  ["Priya", "Venkat", "Maple Row Realty", [mobile("(732) 555-0131")], "priya@example.com"],
  ["Quinn", "", "", [mobile("(971) 555-0132")]],
  ["Rosa", "Delgado", "Lantern Events", [mobile("(210) 555-0133")], "rosa@example.com", "rosa.example"],
  ["Søren", "Dahl", "", [mobile("(612) 555-0134")]],
  ["Tessa", "Bloom", "Fern & Fig Florists", [mobile("(919) 555-0135")], "tessa@example.org"],
  ["Theo", "Papadakis", "", [mobile("(718) 555-0136")]],
  ["Wes", "Calloway", "Tidewater Loans", [work("(804) 555-0137")], "wes@example.com"],
  ["Zoë", "Abara", "", [mobile("(323) 555-0138")], "", "zoe.example"],
  ["", "Yamamoto", "Yamamoto Dental", [mobile("(425) 555-0139")]],
  ["", "", "Valley Print Shop", [work("(602) 555-0140")], "orders@example.net"]
];

export const PRACTICE_PEOPLE: readonly Contact[] = PEOPLE.map(
  ([firstName, lastName, company, phones, email, instagram], index) => ({
    deviceContactId: `practice-${index + 1}`,
    firstName: firstName || undefined,
    lastName: lastName || undefined,
    company: company || undefined,
    phones,
    emails: email ? [email] : [],
    instagram
  })
);
