module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which Metro cannot bundle without this plugin.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Leaves the unused Paper components out of the release bundle.
    production: {plugins: ['react-native-paper/babel']},
  },
};
