import { serveStatic } from "@hono/node-server/serve-static";
import { Hono, type Context } from "hono";
import { compress } from "hono/compress";
import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { extname, join } from "node:path";

/** Expo puts a hash of the content in the name of each file under these. */
const BUILT_FILES = /^\/(_expo|assets)\//;

/** Scripts may come from this server, or be one of the page's own inline ones. */
function contentPolicy(html: string): string {
  const inlineScripts = [...html.matchAll(/<script\b[^>]*>([^]*?)<\/script>/g)]
    .map(([, source]) => source ?? "")
    .filter(Boolean)
    .map((source) => `'sha256-${createHash("sha256").update(source).digest("base64")}'`);
  return [
    "default-src 'self'",
    ["script-src 'self'", ...inlineScripts].join(" "),
    // React Native for Web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "media-src 'self' blob:",
    "font-src 'self' data:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'"
  ].join("; ");
}

/** Serves the browser build. Any address that could be one of its screens gets its page. */
export function webRoutes(webDir: string) {
  async function sendPage(c: Context) {
    const html = await readFile(join(webDir, "index.html"), "utf8");
    return c.html(html, 200, { "content-security-policy": contentPolicy(html) });
  }

  return new Hono()
    .get("*", compress(), async (c, next) => {
      await next();
      const lasting = c.res.ok && BUILT_FILES.test(c.req.path);
      c.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    })
    .on("GET", ["/", "/index.html"], sendPage)
    .get("*", serveStatic({ root: webDir }), (c) => {
      const { path } = c.req;
      const wantsPage = c.req.header("accept")?.includes("text/html") || extname(path) === "";
      const isScreen = wantsPage && !BUILT_FILES.test(path) && !path.startsWith("/auth/");
      return isScreen ? sendPage(c) : c.notFound();
    });
}
