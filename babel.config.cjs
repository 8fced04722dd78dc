const PLUGINS = {
  // Bundles only the components in use.
  production: [
    ['react-native-paper/babel', { mappings: require.resolve('./scripts/lib/paperMappings.cjs') }],
  ],
  // Jest cannot run `import()`.
  test: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = (api) => ({ presets: ['babel-preset-expo'], plugins: PLUGINS[api.env()] ?? [] });
