// Saves the README's pictures into docs/images. Run: npx tsx scripts/screenshots.ts
import { mkdirSync, writeFileSync } from "node:fs";
import { exitWithReason } from "../server/src/foreground";
import { DEEPER_TAGS } from "./videos/realtor";
import { writeInvitation } from "./videos/scenes/sending";
import { inStudio, setScene, stillPicture, type Lens, type Setting } from "./videos/studio";

const FOLDER = "docs/images";
const LENS = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };

const PICTURES: Record<string, Setting & Pick<Lens, "colorScheme">> = {
  contacts: { prepare: ({ checkbox }) => checkbox("Clients").click() },
  tags: { prepare: ({ tab }) => tab("Tags").click() },
  preview: {
    async prepare(on) {
      await writeInvitation(on, "Clients");
      await on.button("Preview").click();
    }
  },
  "contacts-dark": { colorScheme: "dark" }
};

inStudio(async (studio) => {
  mkdirSync(FOLDER, { recursive: true });
  for (const [name, { colorScheme, prepare }] of Object.entries(PICTURES)) {
    const page = await setScene(studio, { ...LENS, colorScheme }, { tags: DEEPER_TAGS, prepare });
    writeFileSync(`${FOLDER}/${name}.png`, await stillPicture(page));
    await page.close();
  }
}).catch(exitWithReason);
