import { formatVideoDuration } from '@engawa/core/i18n/durations';

export function DurationBadge({ seconds }: { seconds: number | null }) {
  if (seconds === null) return null;
  return (
    <span className="absolute bottom-1.5 start-1.5 rounded-badge bg-mediaOverlay px-1.5 py-0.5 text-labelSmall font-semibold text-textOnFill">
      {formatVideoDuration(Math.round(seconds))}
    </span>
  );
}
