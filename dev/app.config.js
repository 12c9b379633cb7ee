const { expo } = require('../app.json')

const { name, slug, scheme, version, userInterfaceStyle } = expo

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
}
