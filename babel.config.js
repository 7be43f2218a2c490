// Bundles only the Paper components that the app imports.
const paper = ["react-native-paper/babel", { mappings: require.resolve("./plugins/paperImports") }];

module.exports = { presets: ["babel-preset-expo"], env: { production: { plugins: [paper] } } };
