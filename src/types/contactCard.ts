/** Either phone may leave a text out, or give it as null. */
type CardText = string | null | undefined;

export interface CardEntry {
  id: string;
  label?: CardText;
}

/** A contact as the phone holds it: with repeats, blanks, and an id for each entry of a list. */
export interface ContactCard {
  id: string;
  givenName: CardText;
  middleName?: CardText;
  familyName: CardText;
  /** On iOS. Android has `extraNames` instead. */
  nickname?: CardText;
  extraNames?: (CardEntry & { name?: CardText })[];
  company: CardText;
  phones: (CardEntry & { number?: string })[];
  emails: (CardEntry & { address?: string })[];
  urlAddresses: (CardEntry & { url?: string })[];
  /** iOS only. */
  socialProfiles?: (CardEntry & { service?: CardText; username?: CardText; url?: CardText })[];
}
