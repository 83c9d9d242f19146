import {
  A4_SIZE,
  type Poster,
  POSTER_COVER_RADIUS,
  type PosterFrame,
  type PosterText,
} from '@engawa/core/invites/poster';
import { THEME_COLORS } from '@engawa/core/theme/colors';
import { getGroupIdentity, PATTERN_OPACITY, PATTERN_TILE_SIZE } from '@engawa/core/theme/identity';
import escapeHtml from 'escape-html';
import QRCode from 'qrcode';

const { textOnFill, qrForeground } = THEME_COLORS.light;

// At the full height, rounding by a print engine can add an empty second page.
const VIEW_BOX = `0 0 ${A4_SIZE.width} ${A4_SIZE.height - 8}`;

const STYLE_SHEET = `
  @page { size: A4; margin: 0; }
  body { margin: 0; font-family: system-ui, sans-serif; -webkit-text-size-adjust: none; }
  body > svg { display: block; width: 100%; }
  div { display: flex; height: 100%; align-items: center; justify-content: center; }
  p { display: -webkit-box; -webkit-box-orient: vertical; margin: 0; overflow: hidden;
      overflow-wrap: anywhere; text-align: center; white-space: pre-line; }
  p:lang(ko) { word-break: keep-all; }`;

function formatFrame({ left, top, width, height }: PosterFrame): string {
  return `x="${left}" y="${top}" width="${width}" height="${height}"`;
}

function renderShapes({ groupName, coverFrame, stepMarkerFrames }: Poster): string {
  const { color, pattern } = getGroupIdentity(groupName);
  const cover = `${formatFrame(coverFrame)} rx="${POSTER_COVER_RADIUS}"`;
  const markers = stepMarkerFrames.map(
    (frame) => `<rect ${formatFrame(frame)} rx="${frame.width / 2}" fill="${color.strong}"/>`,
  );
  return `
    <pattern id="tile" patternUnits="userSpaceOnUse" fill="none"
      width="${PATTERN_TILE_SIZE}" height="${PATTERN_TILE_SIZE}">
      <path d="${pattern.path}" ${pattern.paint}="${textOnFill}"
        stroke-width="${pattern.strokeWidth}"/>
    </pattern>
    <rect ${cover} fill="${color.strong}"/>
    <rect ${cover} fill="url(#tile)" opacity="${PATTERN_OPACITY}"/>
    ${markers.join('')}`;
}

function renderText({ text, frame, maxLineCount, style }: PosterText): string {
  const declarations = [
    `font-size: ${style.fontSize}px`,
    `font-weight: ${style.fontWeight}`,
    `line-height: ${style.lineHeight}px`,
    `color: ${style.color}`,
    `-webkit-line-clamp: ${maxLineCount}`,
  ];
  return `
    <foreignObject ${formatFrame(frame)}>
      <div><p style="${declarations.join('; ')}">${escapeHtml(text)}</p></div>
    </foreignObject>`;
}

/** The page is one SVG image, which fills the paper whatever pixel size a print engine assumes. */
export async function renderPosterHtml(poster: Poster): Promise<string> {
  const qrCode = await QRCode.toString(poster.url, {
    type: 'svg',
    errorCorrectionLevel: 'Q',
    margin: 0,
    color: { dark: qrForeground },
  });
  return `<!doctype html>
<html lang="${poster.language}">
  <meta charset="utf-8">
  <title>${escapeHtml(poster.groupName)}</title>
  <style>${STYLE_SHEET}</style>
  <svg viewBox="${VIEW_BOX}">
    ${renderShapes(poster)}
    <svg ${formatFrame(poster.qrCodeFrame)}>${qrCode}</svg>
    ${poster.texts.map(renderText).join('')}
  </svg>
</html>`;
}
