const { version } = require('../package.json');

const APP_ID = 'app.korbello';
const LIGHT_BACKGROUND = '#FAF6EE';
const DARK_BACKGROUND = '#121713';
const BASIL = '#2E6B45';
const LINK_PATHS = ['/join', '/sign-in-link'];

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Korbello uses the camera to scan recipe pages and to photograph your dishes.',
    NSPhotoLibraryUsageDescription: 'Korbello opens the photos you pick to scan recipes and to illustrate them.',
  },
  de: {
    NSCameraUsageDescription:
      'Korbello nutzt die Kamera, um Rezeptseiten zu scannen und deine Gerichte zu fotografieren.',
    NSPhotoLibraryUsageDescription:
      'Korbello öffnet die Fotos, die du auswählst, um Rezepte zu scannen und zu bebildern.',
  },
};

/**
 * Builds the Expo config for the release and for the dev entry. `rootPath` leads from the Expo project to the
 * repository root, and `linkHost` is the host whose invite and sign-in links open the phone app.
 */
function buildExpoConfig({ rootPath, linkHost }) {
  const getAssetPath = (fileName) => `${rootPath}/assets/${fileName}`;

  return {
    name: 'Korbello',
    slug: 'korbello',
    scheme: 'korbello',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: LIGHT_BACKGROUND,
    primaryColor: BASIL,
    icon: getAssetPath('icon.png'),
    locales: { de: { ios: PERMISSION_TEXTS.de }, en: { ios: PERMISSION_TEXTS.en } },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      associatedDomains: [`applinks:${linkHost}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        // A themed icon uses only the alpha channel.
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: BASIL,
      },
      // A cloud backup would hold the refresh token and restore an outdated queue. iOS excludes AsyncStorage by default.
      allowBackup: false,
      // The system's photo and file pickers need no storage permission.
      blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.SYSTEM_ALERT_WINDOW'],
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: LINK_PATHS.map((path) => ({ scheme: 'https', host: linkHost, path })),
        },
      ],
    },
    web: { output: 'single', favicon: getAssetPath('favicon.png'), themeColor: BASIL },
    plugins: [
      `${rootPath}/config/with-legacy-camera-permission`,
      `${rootPath}/config/with-storage-size`,
      'expo-font',
      'expo-image',
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      [
        'expo-image-picker',
        {
          cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
          photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-sharing',
        {
          ios: { enabled: true, activationRule: { supportsWebUrlWithMaxCount: 1, supportsText: true } },
          android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-light.png'),
          imageWidth: 140,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: getAssetPath('splash-dark.png'), backgroundColor: DARK_BACKGROUND },
        },
      ],
    ],
  };
}

module.exports = { buildExpoConfig };
