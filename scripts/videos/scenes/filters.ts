import type { ScenesOf } from "../camera";
import { DEEPER_TAGS } from "../realtor";

export const FILTER_SCENES: ScenesOf<"Filters"> = {
  "drill-down": {
    tags: DEEPER_TAGS,
    steps: {
      async filter({ tap, show, checkbox, text }) {
        await tap(checkbox("Clients"));
        await show(text("16 contacts"));
      },
      async down({ tap, show, checkbox, text }) {
        await tap(checkbox("Buyers"), checkbox("First Home"));
        await show(text("2 contacts"));
      },
      up: ({ tap, button }) => tap(button(/^Back up to/)),
      clear: ({ tap, button }) => tap(button("Remove the tag filter"))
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
        await show(text(/not in Open House/));
      }
    }
  }
};
