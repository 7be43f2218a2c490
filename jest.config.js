const { readdirSync } = require("node:fs");
const { parse } = require("node:path");

// Each file in fakes/ stands in for the package it is named after, with "__" for "/".
const fakes = readdirSync(`${__dirname}/tests/phones/fakes`).map((file) => [
  `^${parse(file).name.replaceAll("__", "/")}$`,
  `<rootDir>/tests/phones/fakes/${file}`
]);

const SHIPPED_UNCOMPILED = [
  ...["react-native", "@react-native", "expo", "@expo", "standard-navigation"],
  "toastify-react-native"
];

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ["<rootDir>/tests/phones"],
    testMatch: ["**/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/tests/phones/support/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_UNCOMPILED.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1)
    ],
    moduleNameMapper: {
      ...Object.fromEntries(fakes),
      ...preset.moduleNameMapper,
      // The source, as Metro uses it.
      "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@protocol/(.*)$": "<rootDir>/protocol/$1"
    }
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  maxWorkers: "100%",
  // With an empty cache, the first test also compiles the whole app.
  testTimeout: 300_000
};
