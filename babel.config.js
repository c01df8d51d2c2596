module.exports = {
  presets: ['babel-preset-expo'],
  // Unlike Expo's experiments.reactCompiler, this also applies to Jest, which then tests what ships.
  plugins: ['babel-plugin-react-compiler'],
};
