const { buildExpoConfig } = require('./config/expo-config');

const REQUIRED_SETTINGS = ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'LINK_ORIGIN'];

module.exports = () => {
  const missingNames = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. Set them in .env; .env.example describes them.`);
  }
  return buildExpoConfig({ rootPath: '.', linkHost: new URL(process.env.LINK_ORIGIN).hostname });
};
