const PLUGINS = {
  // Bundles only the components in use.
  production: [
    ['react-native-paper/babel', { mappings: require.resolve('./scripts/lib/paperMappings.cjs') }],
  ],
  // Jest cannot run `import()`.
  test: ['@babel/plugin-transform-dynamic-import'],
};

// Metro leaves zip.js's `import()` of add-on codecs as it is, and Hermes cannot compile one.
const ZIP_JS = {
  test: (file) => Boolean(file?.includes('@zip.js')),
  plugins: [{ visitor: { Import: (path) => void path.replaceWithSourceString('require') } }],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: PLUGINS[api.env()] ?? [],
  overrides: [ZIP_JS],
});
