import { sendRequest } from '@engawa/core/api/http';
import type { Language } from '@engawa/core/i18n/languages';
import type emojibaseEmojis from 'emojibase-data/en/data.json';
import enUrl from 'emojibase-data/en/data.json?url';
import esUrl from 'emojibase-data/es/data.json?url';
import jaUrl from 'emojibase-data/ja/data.json?url';
import koUrl from 'emojibase-data/ko/data.json?url';
import zhHantUrl from 'emojibase-data/zh-hant/data.json?url';
import zhHansUrl from 'emojibase-data/zh/data.json?url';
import type { EmojiData } from 'frimousse';
import type { TFunction } from 'i18next';

type EmojibaseEmoji = (typeof emojibaseEmojis)[number];

const DATA_URLS: Record<Language, string> = {
  ja: jaUrl,
  en: enUrl,
  'zh-Hans': zhHansUrl,
  'zh-Hant': zhHantUrl,
  ko: koUrl,
  es: esUrl,
};

/** Many members' devices have no glyphs for later versions. */
const MAX_EMOJI_VERSION = 14;

/** Emojibase's group numbers. Group 2 holds modifiers, which are not offered on their own. */
export const EMOJI_CATEGORIES = [
  [0, 'smileys_emotion'],
  [1, 'people_body'],
  [3, 'animals_nature'],
  [4, 'food_drink'],
  [5, 'travel_places'],
  [6, 'activities'],
  [7, 'objects'],
  [8, 'symbols'],
  [9, 'flags'],
] as const;

/** `getValue` receives Emojibase's number of each skin tone. */
function mapSkinTones(getValue: (tone: number) => string): EmojiData['skinTones'] {
  return {
    light: getValue(1),
    'medium-light': getValue(2),
    medium: getValue(3),
    'medium-dark': getValue(4),
    dark: getValue(5),
  };
}

function convertEmoji({
  emoji,
  label,
  tags = [],
  group,
  version,
  skins,
}: EmojibaseEmoji): EmojiData['emojis'] {
  if (group === undefined || version > MAX_EMOJI_VERSION) return [];
  const getVariant = (tone: number) => skins?.find((skin) => skin.tone === tone)?.emoji ?? emoji;
  return [
    { emoji, label, tags, version, category: group, skins: skins && mapSkinTones(getVariant) },
  ];
}

/** Downloads the emoji with their names and keywords in `language`, from this server. */
export async function fetchEmojiData(language: Language, t: TFunction): Promise<EmojiData> {
  const emojis = await sendRequest<EmojibaseEmoji[]>({ url: DATA_URLS[language] });
  return {
    locale: language,
    emojis: emojis.flatMap(convertEmoji),
    categories: EMOJI_CATEGORIES.map(([index, name]) => ({
      index,
      label: t(`chat.emoji.${name}`),
    })),
    skinTones: mapSkinTones(String),
  };
}
