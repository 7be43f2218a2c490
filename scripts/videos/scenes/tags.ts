import type { Controls } from "../controls";
import { REALTOR_TAGS } from "../realtor";
import type { ScenesOf } from "../scene";

const WITH_HOUSE_HUNTERS = { ...REALTOR_TAGS, "House Hunters": ["Devon", "June", "Omar"] };

const openTags = ({ tab }: Controls) => tab("Tags").click();

export const TAG_SCENES: ScenesOf<"Tags"> = {
  "create-tag": {
    steps: {
      open: ({ tap, tab, button }) => tap(tab("Tags"), button("New tag")),
      name: ({ write, field }) => write(field("Name"), "Neighbors"),
      async save({ tap, show, button }) {
        await tap(button("Save"));
        await show(button("Neighbors"));
      }
    }
  },
  "tag-one-person": {
    steps: {
      open: ({ tap, button }) => tap(button("Ana Ferreira")),
      add: ({ tap, button }) => tap(button("Add tags")),
      choose: ({ tap, checkbox, button }) =>
        tap(checkbox("Sellers"), checkbox("VIP"), button("Save tags")),
      remove: ({ tap, button }) => tap(button("Remove tag VIP"))
    }
  },
  "tag-many-people": {
    steps: {
      select: ({ tap, button }) => tap(button("Select")),
      tick: ({ tap, checkbox }) =>
        tap(checkbox("Aaliyah Brooks"), checkbox("Amir Haddad"), checkbox("Ana Ferreira")),
      choose: ({ tap, button, checkbox }) => tap(button("Add tags"), checkbox("Open House")),
      async save({ tap, show, button, text }) {
        await tap(button("Save tags"));
        await show(text("to 3 people"));
      }
    }
  },
  "nest-tags": {
    prepare: openTags,
    steps: {
      menu: ({ tap, button }) => tap(button("Actions for Buyers")),
      add: ({ tap, button }) => tap(button("Add tag inside")),
      async name({ write, tap, field, button }) {
        await write(field("Name"), "First Home");
        await tap(button("Save"));
      },
      result: ({ show, button }) => show(button(/^First Home, .*level 3/))
    }
  },
  "move-tag": {
    tags: WITH_HOUSE_HUNTERS,
    prepare: openTags,
    steps: {
      async inside({ drag, show, tagHandle, button }) {
        await drag(tagHandle("House Hunters"), tagHandle("Clients"));
        await show(button(/^House Hunters, .*level 2/));
      },
      async between({ drag, show, tagHandle, text }) {
        await drag(tagHandle("Clients>Sellers"), tagHandle("Clients>Buyers"), { toDown: 0.1 });
        await show(text("before “Buyers”"));
      },
      async menu({ tap, show, button }) {
        await tap(button("Actions for House Hunters"), button("Move to…"), button("Buyers"));
        await show(button(/^House Hunters, .*level 3/));
      }
    }
  },
  "merge-tags": {
    tags: WITH_HOUSE_HUNTERS,
    prepare: openTags,
    steps: {
      menu: ({ tap, button }) => tap(button("Actions for House Hunters")),
      target: ({ tap, button }) => tap(button("Merge into…"), button("Buyers")),
      async merge({ show, tap, text, button }) {
        await show(text("You can undo this"));
        await tap(button("Merge tags"));
      },
      result: ({ show, button }) => show(button("Buyers, 9 people"))
    }
  },
  "delete-tag": {
    prepare: openTags,
    steps: {
      menu: ({ tap, button }) => tap(button("Actions for Clients"), button("Delete")),
      async children({ hold, tap, button }) {
        hold(2);
        await tap(button("Move its children up"));
      },
      async undo({ tap, show, button }) {
        await tap(button("Undo"));
        await show(button("Clients, 9 people"));
      }
    }
  }
};
