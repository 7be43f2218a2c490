const paper = require("react-native-paper/lib/mappings.json");

const theme = (name) => ({ [name]: { path: "lib/module/styles/themes", name } });

// Paper's own list leaves out its themes, so importing one would bundle every component.
module.exports = {
  ...paper,
  mappings: { ...paper.mappings, ...theme("MD3LightTheme"), ...theme("MD3DarkTheme") }
};
