const { name, slug, scheme, backgroundColor } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  platforms: ['ios', 'android', 'web'],
  web: { backgroundColor },
};
