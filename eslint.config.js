const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const LAYERS = [
  "app",
  "src/hooks",
  "src/context",
  "src/services",
  "src/logic",
  "src/types",
  "protocol"
];

const importsRunOneWay = LAYERS.slice(1).map((target, index) => ({
  target,
  from: [...LAYERS.slice(0, index + 1), "server", ...(index > 0 ? ["src/components"] : [])]
}));

const LACKING = "Hermes, which runs the app on a phone, does not have this.";
const MAKES_ITERATOR =
  ":matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name='matchAll'])";
const ITERATOR_HELPER = "/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/";

const onlyWhatHermesHas = {
  "no-restricted-globals": ["error", { name: "Iterator", message: LACKING }],
  "no-restricted-properties": [
    "error",
    { property: "toSorted", message: LACKING },
    { object: "Object", property: "groupBy", message: LACKING },
    { object: "Map", property: "groupBy", message: LACKING },
    { object: "Array", property: "fromAsync", message: LACKING }
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector: `MemberExpression[property.name=${ITERATOR_HELPER}] > CallExpression.object${MAKES_ITERATOR}`,
      message: `${LACKING} Spread the iterator into an array first.`
    }
  ]
};

module.exports = defineConfig([
  globalIgnores(["build", "dist", "data", ".expo", "test-results", "ios", "android"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      // tsc checks these, in a fraction of the time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...importsRunOneWay,
            { target: ["src/components", "src/constants"], from: LAYERS.slice(0, 4) },
            { target: "server", from: ["app", "src"] },
            { target: ["app", "src/components"], from: "server" }
          ]
        }
      ]
    }
  },
  {
    files: ["app/**", "src/**", "protocol/**"],
    rules: { "no-console": "error", ...onlyWhatHermesHas }
  },
  {
    files: ["src/**", "protocol/**", "server/**"],
    ignores: ["**/*.d.ts"],
    rules: { "import/no-default-export": "error" }
  },
  {
    files: ["src/logic/**", "src/types/**", "protocol/**"],
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@expo*", "@react*"] }]
    }
  },
  {
    files: ["*.config.js", "plugins/**", "scripts/**"],
    languageOptions: { globals: { __dirname: "readonly" } }
  },
  {
    // The peers are installed only by `npm run bench`.
    files: ["bench/**"],
    rules: { "import/no-unresolved": "off" }
  },
  {
    // Playwright's fixtures take `{}` and a `use` that is no hook; Jest's mocks can only `require`.
    files: ["tests/**"],
    rules: {
      "no-empty-pattern": "off",
      "react-hooks/rules-of-hooks": "off",
      "@typescript-eslint/no-require-imports": "off"
    }
  }
]);
