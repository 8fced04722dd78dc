module.exports = (api) => {
  const isProduction = api.env('production');
  return {
    presets: ['babel-preset-expo'],
    // Paper's plugin bundles only the components in use.
    plugins: isProduction ? ['react-native-paper/babel'] : [],
  };
};
