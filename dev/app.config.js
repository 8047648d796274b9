const { name, slug, version, scheme, userInterfaceStyle, backgroundColor } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  web: { output: 'single' },
};
