import type { Controls } from "../studio";
import { REALTOR_TAGS } from "../realtor";
import type { ScenesOf } from "../camera";

const WITH_HOUSE_HUNTERS = { ...REALTOR_TAGS, "House Hunters": ["Devon", "June", "Omar"] };

const openTags = ({ tab }: Controls) => tab("Tags").click();

export const TAG_SCENES: ScenesOf<"Tags"> = {
  "tag-people": {
    tags: {},
    steps: {
      select: ({ tap, button }) => tap(button("Tag your first people")),
      async tick({ tap, drag, checkbox }) {
        await tap(checkbox("Aaliyah Brooks"));
        await drag(checkbox("Ana Ferreira"), checkbox("Bruno Ferreira"), { across: 0.09 });
      },
      async name({ tap, write, button, field }) {
        await tap(button("Add tags"));
        await write(field("Search or create a tag"), "Clients/Buyers");
      },
      async save({ tap, show, button, text }) {
        await tap(button(/^Create “Buyers”/), button("Save tags"));
        await show(text("to 4 people"));
      }
    }
  },
  "nest-tags": {
    prepare: openTags,
    steps: {
      menu: ({ tap, button }) => tap(button("Actions for Buyers"), button("Add tag inside")),
      async name({ write, tap, field, button }) {
        await write(field("Name"), "First Home");
        await tap(button("Save"));
      },
      async people({ tap, button, checkbox }) {
        await tap(button("Actions for First Home"), button("Add people"));
        await tap(checkbox("Ana Ferreira"), checkbox("Camille Roux"), button("Add 2 people"));
      },
      async result({ show, button }) {
        await show(button("Buyers, 8 people"));
        await show(button("Clients, 11 people"));
      }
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
      async bar({ show, hold, button }) {
        await show(button("Undo"));
        hold(1.5);
      },
      async undo({ tap, show, button }) {
        await tap(button("Undo recent changes"), button("Undo this change"), button("Done"));
        await show(button("Clients, 9 people"));
      }
    }
  }
};
