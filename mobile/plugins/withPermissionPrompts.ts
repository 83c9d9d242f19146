import { BUNDLED_TABLES } from '@engawa/core/i18n/bundledTables';
import { type Language, LANGUAGES } from '@engawa/core/i18n/languages';
import type { ConfigPlugin } from 'expo/config-plugins';

function getUsageDescriptions(language: Language): Record<string, string> {
  const { camera, microphone, photos } = BUNDLED_TABLES[language].permissions;
  return {
    NSCameraUsageDescription: camera.systemPrompt,
    NSMicrophoneUsageDescription: microphone.systemPrompt,
    NSPhotoLibraryAddUsageDescription: BUNDLED_TABLES[language].media.savePrompt,
    NSPhotoLibraryUsageDescription: photos.systemPrompt,
  };
}

/** Sets the text of the iOS permission prompts in every language. Android words its own. */
export const withPermissionPrompts: ConfigPlugin = (config) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...getUsageDescriptions('en') } },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: getUsageDescriptions(language) }]),
  ),
});
