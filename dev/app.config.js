const { buildExpoConfig } = require('../config/expo-config');

module.exports = buildExpoConfig({ rootPath: '..', linkHost: 'korbello.test' });
