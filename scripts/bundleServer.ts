import { buildSync, type BuildOptions } from "esbuild";

/** Compiles the server and `protocol/` into one file. Its packages stay outside it. */
export function bundleServer(outfile: string, options: BuildOptions = {}): void {
  buildSync({
    entryPoints: ["server/src/main.ts"],
    outfile,
    bundle: true,
    packages: "external",
    platform: "node",
    target: "node20",
    ...options
  });
}
