import type { Controls } from "../controls";
import type { ScenesOf } from "../scene";

const INVITATION = "Hi {First Name}, 14 Alder Lane is open on Saturday at 11.";

/** Leaves Send holding an invitation to Bea, Chloé and Grace. */
export async function writeInvitation({ checkbox, button, field }: Controls) {
  await checkbox("Open House").click();
  await button("Text filtered").click();
  await field("Message").fill(INVITATION);
}

async function openFirstSheet(on: Controls) {
  await writeInvitation(on);
  await on.button("Preview").click();
  await on.button("Send 3 texts").click();
}

/** The stand-in sheet's button, once the sheet is that person's. */
function sheetButton({ dialog }: Controls, hasText: string, name = "Send") {
  return dialog("New message").filter({ hasText }).getByRole("button", { name });
}

export const SENDING_SCENES: ScenesOf<"Sending"> = {
  "text-a-tag": {
    steps: {
      filter: ({ tap, checkbox, button }) => tap(checkbox("Open House"), button("Text filtered")),
      async write({ write, tap, field, button }) {
        await write(field("Message"), "Hi ");
        await tap(button(/^Insert .First Name/));
        await write(field("Message"), ", see you on Saturday!");
      },
      async preview({ tap, hold, button }) {
        await tap(button("Preview"));
        hold(1.5);
        await tap(button("Send 3 texts"));
      },
      send: (phone) =>
        phone.tap(...["Bea", "Chloé", "Grace"].map((name) => sheetButton(phone, name))),
      summary: ({ show, text }) => show(text("3 sent"))
    }
  },
  "edit-one-text": {
    prepare: writeInvitation,
    steps: {
      preview: ({ tap, button }) => tap(button("Preview")),
      async edit({ tap, write, button, field }) {
        await tap(button("Edit text to Bea Lindqvist"));
        await write(field("Text to Bea Lindqvist"), " It has a studio!");
      },
      async done({ tap, show, button, text }) {
        await tap(button("Done editing text to Bea Lindqvist"));
        await show(text(/Hi Bea.*studio/));
      },
      async leaveOut({ tap, show, button }) {
        await tap(button("Leave out Chloé Marchand"));
        await show(button("Send 2 texts"));
      }
    }
  },
  "pick-people": {
    steps: {
      open: ({ tap, tab, button }) => tap(tab("Send"), button("Choose people")),
      async tick({ tap, write, checkbox, field }) {
        await tap(checkbox("Amir Haddad"));
        await write(field("Search people"), "tess");
        await tap(checkbox("Tessa Bloom"));
      },
      async done({ tap, show, button, text }) {
        await tap(button("Done"));
        await show(text(/Amir.*Tessa/));
      },
      async write({ write, tap, field, button }) {
        await write(field("Message"), "Coffee on Tuesday?");
        await tap(button("Preview"));
      }
    }
  },
  "group-text": {
    prepare: ({ tab }) => tab("Send").click(),
    steps: {
      async write({ tap, write, checkbox, field }) {
        await tap(checkbox("Open House"));
        await write(field("Message"), "Our tour starts at 11.");
      },
      async mode({ tap, show, radio, text }) {
        await tap(radio("Group"));
        await show(text("One shared thread"));
      },
      preview: ({ tap, button }) => tap(button("Preview"), button("Send group text")),
      async send(phone) {
        await phone.show(phone.text(/^To: /));
        await phone.tap(sheetButton(phone, "tour"));
      }
    }
  },
  "finish-later": {
    prepare: openFirstSheet,
    steps: {
      start: (phone) => phone.tap(sheetButton(phone, "Bea")),
      stop: ({ tap, button }) => tap(button("Stop")),
      async cancel(phone) {
        await phone.tap(sheetButton(phone, "Chloé", "Cancel"));
        await phone.show(phone.text(/^1 sent, 2 pending/));
      },
      leave: ({ tap, button }) => tap(button("Finish later")),
      resume: ({ tap, button }) => tap(button("Open paused batch"), button("Resume"))
    }
  },
  "send-history": {
    async prepare(on) {
      await openFirstSheet(on);
      await sheetButton(on, "Bea").click();
      await sheetButton(on, "Chloé", "Cancel").click();
      await sheetButton(on, "Grace").click();
      await on.button("Done").click();
      await on.tab("Contacts").click();
    },
    steps: {
      open: ({ tap, tab, button }) => tap(tab("Send"), button("History")),
      async batch({ tap, show, button, part }) {
        await tap(button(/^2 sent/));
        await show(part("result-row").filter({ hasText: "Chloé" }));
      },
      retry: ({ tap, button }) => tap(button("Try again with 1"), button("Resume")),
      send: (phone) => phone.tap(sheetButton(phone, "Chloé"))
    }
  }
};
