const { name, slug, version, scheme, userInterfaceStyle, backgroundColor, experiments } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  experiments,
  web: { output: 'single' },
};
