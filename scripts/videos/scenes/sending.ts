import { PRACTICE_PEOPLE } from "@/services/practice/practicePeople";
import type { ScenesOf } from "../camera";
import { crowdOf, REALTOR_TAGS } from "../realtor";
import type { Controls } from "../studio";

const INVITATION = "Hi {First Name}, our open house at 14 Alder Lane is this Saturday at 11.";
const CROWD = crowdOf(424);
const NEWSLETTER = ["Aaliyah", "Amir", "Bea", "Camille", "Carlos", "Chloé"].concat(
  CROWD.map((one) => one.deviceContactId)
);

/** Leaves Send holding an invitation. Open House is Bea, Chloé and Grace. */
export async function writeInvitation({ checkbox, button, field }: Controls, tag = "Open House") {
  await checkbox(tag).click();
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

/** Off camera, and from inside the page, since a round trip for each tap would take minutes. */
async function sendRestOfBatch({ part }: Controls) {
  await part("queue-progress").evaluate(async (progress) => {
    while (progress.textContent?.includes(" of ")) {
      document.querySelector<HTMLElement>('[role="dialog"] [aria-label="Send"]')?.click();
      await new Promise((resolve) => setTimeout(resolve));
    }
  });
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
    contacts: PRACTICE_PEOPLE.map((one) =>
      one.firstName === "Grace" ? { ...one, firstName: "GRACE" } : one
    ),
    tags: { "Open House": ["Bea", "Chloé", "GRACE"], VIP: ["Aaliyah"] },
    prepare: writeInvitation,
    steps: {
      preview: ({ tap, button }) => tap(button("Preview")),
      async check({ tap, show, button, text }) {
        await show(text(/^Hi GRACE/));
        await tap(button(/^Fix all/));
        await show(text(/^Hi Grace/));
      },
      async edit({ tap, write, button, field }) {
        await tap(button(/^Edit text to Bea/));
        await write(field("Text to Bea Lindqvist"), " It has a studio!");
        await tap(button("Done editing text to Bea Lindqvist"));
      },
      async leaveOut({ tap, show, button }) {
        await tap(button("Leave out Chloé Marchand"));
        await show(button("Send 2 texts"));
      }
    }
  },
  "large-tag": {
    contacts: [...PRACTICE_PEOPLE, ...CROWD],
    tags: { Newsletter: NEWSLETTER, ...REALTOR_TAGS },
    prepare: (on) => writeInvitation(on, "Newsletter"),
    steps: {
      async preview({ tap, show, button, text }) {
        await tap(button("Preview"));
        await show(text("Texting 430 people"));
      },
      async start(phone) {
        await phone.show(phone.text(/^In 3 batches/));
        await phone.tap(phone.button("Send 430 texts"), sheetButton(phone, "Hi"));
        await phone.show(phone.text("2 of 200"));
        await sendRestOfBatch(phone);
      },
      summary: ({ show, text }) => show(text("230 people are left")),
      later: ({ tap, button }) => tap(button("Finish later")),
      async next({ tap, show, button, text }) {
        await tap(button("Send next 200"));
        await show(text(/^Batch 2 of 3/));
      }
    }
  },
  "do-not-text": {
    email: "rita@example.com",
    async prepare(on) {
      await writeInvitation(on);
      await on.tab("Contacts").click();
    },
    steps: {
      turnOn: ({ tap, button, toggle }) => tap(button("Bea Lindqvist"), toggle("Do not text")),
      async row({ tap, show, button }) {
        await tap(button("Back"));
        await show(button("Bea Lindqvist").getByText("Do not text"));
      },
      async preview({ tap, show, button, checkbox }) {
        await tap(button("Text filtered"), button("Preview"));
        await show(checkbox(/^Show only 1 on Do not text/));
      },
      list: ({ tap, tab, button }) => tap(button("Back"), tab("Settings"), button("Do not text"))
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
      async stop(phone) {
        await phone.tap(sheetButton(phone, "Chloé", "Cancel"), phone.button("Stop"));
        await phone.show(phone.text(/^1 sent, .*pending/));
      },
      leave: ({ tap, button }) => tap(button("Finish later")),
      resume: ({ tap, button }) => tap(button("Open paused batch"), button("Resume")),
      async retry(phone) {
        await phone.tap(sheetButton(phone, "Grace"));
        await phone.show(phone.button("Try again with 1"));
      }
    }
  },
  "send-history": {
    async prepare(on) {
      await openFirstSheet(on);
      await sheetButton(on, "Bea").click();
      await sheetButton(on, "Chloé", "Cancel").click();
      await on.button("Open next").click();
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
