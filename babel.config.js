module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, and cannot follow the lazy imports that Metro does.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
