const { version } = require('./package.json')

const APP_ID = 'org.feedhorn.app'
const BACKGROUND_COLOR = '#000000'

module.exports = {
  name: 'Feedhorn',
  slug: 'feedhorn',
  description: 'Radio astronomy log',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Feedhorn reads the live spectrum from your receiver on the local network.',
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: ['android.permission.ACCESS_LOCAL_NETWORK'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_LOCATION_BUTTON',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Receivers on a home network speak ws://, which Android release builds block by default.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Feedhorn reads your location once, to work out where things are in your sky.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
}
