import { defineConfig } from "vitest/config";
import base from "../../vitest.config.mts";

export default defineConfig({
  resolve: base.resolve,
  test: { include: ["tests/release/*.test.ts"], testTimeout: 900_000, hookTimeout: 900_000 }
});
