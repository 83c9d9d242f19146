const nativeWindOptions = require('@engawa/mobile/nativewind.config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), nativeWindOptions);
