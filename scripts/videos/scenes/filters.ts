import type { ScenesOf } from "../scene";

export const FILTER_SCENES: ScenesOf<"Filters"> = {
  "filter-by-tag": {
    steps: {
      filter: ({ tap, checkbox }) => tap(checkbox("Clients")),
      async nested({ show, button }) {
        await show(button("Aaliyah Brooks").getByText("Buyers"));
        await show(button("Amir Haddad").getByText("Sellers"));
      },
      clear: ({ tap, button }) => tap(button("Remove the tag filter")),
      async fromTags({ tap, show, tab, button, text }) {
        await tap(tab("Tags"), button("Sellers"));
        await show(text("3 contacts"));
      }
    }
  },
  "all-or-any": {
    steps: {
      choose: ({ tap, button, checkbox }) =>
        tap(button("Filter by tags"), checkbox("Buyers"), checkbox("VIP"), button("Done")),
      all: ({ show, text }) => show(text("2 contacts")),
      async any({ tap, show, radio, text }) {
        await tap(radio("Any"));
        await show(text("8 contacts"));
      }
    }
  },
  "leave-out-tag": {
    steps: {
      include: ({ tap, button, checkbox }) => tap(button("Filter by tags"), checkbox("Buyers")),
      leaveOut: ({ tap, checkbox }) => tap(checkbox("Leave out Open House")),
      async result({ tap, show, button, text }) {
        await tap(button("Done"));
        await show(text(/Buyers.*not.*Open House/));
      }
    }
  }
};
