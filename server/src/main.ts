import { announceRestore, backUp, restore } from "./database/backups";
import { exitWithReason, serveUntilSignal } from "./foreground";
import { readSettings } from "./settings";

const USAGE = `Commands:
  (none)         Run the server
  backup FILE    Copy the database to a new file; safe while the server runs
  restore FILE   Replace the database with a backup; stop the server first
  new-epoch      Have phones push all they hold, after a restore made some other way

Settings are environment variables, such as PORT, DATA_DIR, DATABASE_URL and SMTP_URL.`;

async function runCommand([command, file, ...extra]: string[]): Promise<string> {
  if (command === "--help") return USAGE;
  if (extra.length > 0) throw new Error(USAGE);
  const settings = readSettings(process.env);

  if (command === undefined) {
    const { url } = await serveUntilSignal(settings);
    const store = settings.DATABASE_URL ? "PostgreSQL" : settings.DATA_DIR;
    return `Group Texting is listening on ${url} and keeps its data in ${store}`;
  }
  if (command === "backup" && file) {
    backUp(settings, file);
    return `Backed up to ${file}`;
  }
  if (command === "restore" && file) {
    const damagedCopy = await restore(settings, file);
    const note = damagedCopy ? `\nThe damaged database is kept as ${damagedCopy}` : "";
    return `Restored. Phones will put back newer changes when they next sync.${note}`;
  }
  if (command === "new-epoch" && !file) {
    await announceRestore(settings);
    return "Phones will push all they hold when they next sync.";
  }
  throw new Error(USAGE);
}

runCommand(process.argv.slice(2)).then(console.log, exitWithReason);
