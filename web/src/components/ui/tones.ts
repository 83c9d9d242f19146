/** The container and foreground colours of each tone. */
export const TONE_CLASSES = {
  neutral: 'bg-neutralContainer text-textMuted',
  primary: 'bg-primaryContainer text-primaryForeground',
  meeting: 'bg-meetingContainer text-meetingForeground',
  positive: 'bg-positiveContainer text-positiveForeground',
  error: 'bg-errorContainer text-errorForeground',
};

export type Tone = keyof typeof TONE_CLASSES;
