import type { ScenesOf } from "../scene";

export const CONTACT_SCENES: ScenesOf<"Contacts"> = {
  "find-contact": {
    steps: {
      rail: ({ drag, slider }) =>
        drag(slider("Jump to letter"), slider("Jump to letter"), { fromDown: 0.02, toDown: 0.46 }),
      search: ({ write, field }) => write(field("Search contacts"), "lantern"),
      open: ({ tap, button }) => tap(button("Rosa Delgado"))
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
      save: ({ tap, button }) => tap(button("Save")),
      async newest({ tap, show, button, radio }) {
        await tap(button("Back"), radio("Date added"));
        await show(button("Lee Park").getByText("Lee Park"));
      }
    }
  }
};
