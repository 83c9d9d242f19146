// The layout of the invite poster, in points. Its preview and its printed page both draw from it.
import type { i18n as I18n, TFunction } from 'i18next';

import type { GroupData, InviteData } from '../api/generated';
import { createDateFormats } from '../i18n/dateFormats';
import type { Language } from '../i18n/languages';
import { countCodePoints } from '../text/characters';
import { THEME_COLORS } from '../theme/colors';
import { formatInviteAddress } from './inviteText';

export const A4_SIZE = { width: 595, height: 842 };
export const POSTER_COVER_RADIUS = 24;

export interface PosterFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Text that is centred in its frame, and truncated after `maxLineCount` lines. */
export interface PosterText {
  text: string;
  frame: PosterFrame;
  maxLineCount: number;
  style: { fontSize: number; lineHeight: number; fontWeight: 400 | 600 | 700; color: string };
}

export interface Poster {
  language: Language;
  groupName: string;
  url: string;
  coverFrame: PosterFrame;
  qrCodeFrame: PosterFrame;
  /** The circles behind the step numbers. */
  stepMarkerFrames: PosterFrame[];
  texts: PosterText[];
}

interface PosterOptions {
  group: Pick<GroupData, 'name' | 'description'>;
  invite: InviteData;
  language: Language;
  now: number;
}

const { textPrimary, textMuted, textOnFill } = THEME_COLORS.light;
const LINE_HEIGHT_RATIO = 1.3;
const STEP_NAMES = ['scan', 'name', 'chat'] as const;
const STEP_SPACING = 176;
const NAME_FRAME_WIDTH = 491;
const MIN_SINGLE_LINE_FONT_SIZE = 34;
const FIRST_FULL_WIDTH_CHARACTER = '\u1100';
const NARROW_CHARACTER_WIDTH_EM = 0.65;

function centerFrame(top: number, width: number, height: number, offset = 0): PosterFrame {
  return { left: (A4_SIZE.width - width) / 2 + offset, top, width, height };
}

function layOutText(
  text: string,
  frame: PosterFrame,
  fontSize: number,
  fontWeight: PosterText['style']['fontWeight'],
  color: string,
): PosterText {
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const maxLineCount = Math.floor(frame.height / lineHeight);
  return { text, frame, maxLineCount, style: { fontSize, lineHeight, fontWeight, color } };
}

function estimateWidthInEm(text: string): number {
  return [...text]
    .map((character) => (character < FIRST_FULL_WIDTH_CHARACTER ? NARROW_CHARACTER_WIDTH_EM : 1))
    .reduce((total, width) => total + width, 0);
}

/** The size at which `name` fits the cover, even in full-width characters. */
function getNameFontSize(name: string): number {
  const length = countCodePoints(name);
  if (length <= 8) return 58;
  // A name that slightly exceeds one line shrinks, so that its last character does not wrap alone.
  const singleLineSize = Math.floor(NAME_FRAME_WIDTH / estimateWidthInEm(name));
  if (singleLineSize >= MIN_SINGLE_LINE_FONT_SIZE) return Math.min(singleLineSize, 44);
  if (length <= 18) return 44;
  return length <= 36 ? 34 : 26;
}

function layOutSteps(t: TFunction) {
  return STEP_NAMES.map((stepName, index) => {
    const offset = (index - 1) * STEP_SPACING;
    const markerFrame = centerFrame(684, 30, 30, offset);
    const instruction = t(`invites.poster.steps.${stepName}`);
    return {
      markerFrame,
      texts: [
        layOutText(String(index + 1), markerFrame, 16, 700, textOnFill),
        layOutText(instruction, centerFrame(720, 164, 40, offset), 14, 600, textPrimary),
      ],
    };
  });
}

export function buildPoster(i18n: I18n, { group, invite, language, now }: PosterOptions): Poster {
  const t = i18n.getFixedT(language);
  const expiry = createDateFormats(i18n, language, now).formatInviteExpiry(invite.expiresAt);
  const description = group.description?.replace(/\s+/g, ' ') ?? '';
  const steps = layOutSteps(t);

  return {
    language,
    groupName: group.name,
    url: invite.url,
    // Most printers cannot print up to the edge of the paper.
    coverFrame: centerFrame(28, 539, 204),
    qrCodeFrame: description ? centerFrame(322, 300, 300) : centerFrame(272, 344, 344),
    stepMarkerFrames: steps.map((step) => step.markerFrame),
    texts: [
      layOutText(t('invites.poster.caption'), centerFrame(54, 491, 28), 20, 600, textOnFill),
      layOutText(
        group.name,
        centerFrame(82, NAME_FRAME_WIDTH, 136),
        getNameFontSize(group.name),
        700,
        textOnFill,
      ),
      layOutText(description, centerFrame(242, 507, 60), 15, 400, textPrimary),
      layOutText(expiry, centerFrame(646, 507, 20), 14, 400, textMuted),
      ...steps.flatMap((step) => step.texts),
      layOutText(t('common.appName'), centerFrame(778, 507, 20), 14, 700, textPrimary),
      layOutText(formatInviteAddress(invite), centerFrame(798, 539, 16), 12, 400, textMuted),
    ],
  };
}
