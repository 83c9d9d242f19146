import type { ColorToken } from '@engawa/core/theme/colors';

export type Tone = 'primary' | 'meeting' | 'positive' | 'error' | 'neutral';

export const TONE_COLORS: Record<Tone, { container: ColorToken; foreground: ColorToken }> = {
  primary: { container: 'primaryContainer', foreground: 'primaryForeground' },
  meeting: { container: 'meetingContainer', foreground: 'meetingForeground' },
  positive: { container: 'positiveContainer', foreground: 'positiveForeground' },
  error: { container: 'errorContainer', foreground: 'errorForeground' },
  neutral: { container: 'neutralContainer', foreground: 'textMuted' },
};
