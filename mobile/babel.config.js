module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the unused Paper components out of a release bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
}
