import type { ScenesOf } from "../camera";

export const CONTACT_SCENES: ScenesOf<"Contacts"> = {
  "find-contact": {
    steps: {
      rail: ({ drag, slider }) =>
        drag(slider("Jump to letter"), slider("Jump to letter"), { fromDown: 0.02, toDown: 0.46 }),
      search: ({ write, field }) => write(field("Search contacts"), "lantern"),
      open: ({ tap, button }) => tap(button("Rosa Delgado")),
      tag: ({ tap, button, checkbox }) =>
        tap(button("Add tags"), checkbox("VIP"), button("Save tags"))
    }
  },
  "add-contact": {
    steps: {
      open: ({ tap, button }) => tap(button("Add contact")),
      async fill({ write, field }) {
        await write(field("First name"), "Lee");
        await write(field("Last name"), "Park");
        await write(field("Phone"), "(202) 555-0188");
      },
      tag: ({ tap, button, checkbox }) =>
        tap(button("Add tags"), checkbox("Open House"), button("Save tags")),
      save: ({ tap, button }) => tap(button("Save")),
      async newest({ tap, show, button }) {
        await tap(button("Back"), button(/Sort by Date added/));
        await show(button("Lee Park").getByText("Lee Park"));
      }
    }
  }
};
