// Config plugins act on native builds only, and Expo Go and the browser have none.
const { plugins, android, ...releaseConfig } = require('../app.config.js')

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  icon: '../assets/icon.png',
}
