import { startThrowawayPreview } from "../../../scripts/serverProcess";

export default async function servePreview() {
  const preview = await startThrowawayPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
