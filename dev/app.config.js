const { expo } = require('../app.json');

// Paths in app.json are relative to the repository root, one level above this project root.
const config = JSON.parse(JSON.stringify(expo), (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value,
);

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { output: 'single', favicon: require.resolve(config.icon) },
};
