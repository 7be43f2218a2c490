const { AndroidConfig } = require("expo/config-plugins");

// Android's AsyncStorage holds 6 MB unless told otherwise, and several accounts can share a phone.
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: "AsyncStorage_db_size_in_MB", propValueGetter: () => "64" }],
  "withStorageSize"
);
