import type { Controls } from "../studio";
import type { ScenesOf } from "../camera";

const openTemplates = ({ tab }: Controls) => tab("Templates").click();

export const TEMPLATE_SCENES: ScenesOf<"Templates"> = {
  "save-template": {
    steps: {
      open: ({ tap, tab, button }) => tap(tab("Templates"), button("New template")),
      title: ({ write, field }) => write(field("Title"), "Closing day"),
      async write({ write, tap, field, button }) {
        await write(field("Template message"), "Welcome home, ");
        await tap(button(/^Insert .First Name/));
        await write(field("Template message"), "! The keys are yours.");
      },
      async save({ show, tap, text, radio, button }) {
        await show(text(/^Welcome home, \w/));
        await tap(radio("Follow-ups"), button("Save template"));
        await show(button(/^Edit Closing day/));
      }
    }
  },
  "use-template": {
    prepare: openTemplates,
    steps: {
      use: ({ tap, button }) => tap(button("Use Rate check")),
      async people({ show, tap, field, checkbox }) {
        await show(field("Message"));
        await tap(checkbox("Lenders"));
      },
      async preview({ tap, show, button, text }) {
        await tap(button("Preview"));
        await show(text(/^Hi Hugo.*Tidewater Loans/));
      }
    }
  },
  "file-templates": {
    prepare: openTemplates,
    steps: {
      async drag({ drag, show, part, text }) {
        await drag(part("drag-After a viewing"), part("drag-Rate check"));
        await show(text("Moved “After a viewing”"));
      },
      open: ({ tap, button }) => tap(button("Categories"), button("New category")),
      async name({ write, tap, field, button }) {
        await write(field("Category name"), "Financing");
        await tap(button("Save category"));
      },
      move: ({ tap, button }) =>
        tap(button("Back"), button("More for Rate check"), button("Move to Financing"))
    }
  }
};
