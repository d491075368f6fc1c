const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // moment is an optional dependency of react-native-calendars, used only by
    // its agenda list, which the app does not render.
    blockList: /[/\\]node_modules[/\\]moment[/\\]/,
  },
});
