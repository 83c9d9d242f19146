import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { DURATIONS_MS } from '@/theme/motion';

export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);

  if (error) {
    return (
      <FadeInView durationMs={DURATIONS_MS.error}>
        <AppText role="alert" variant="bodyMedium" color="errorForeground" className="mt-1.5">
          {error}
        </AppText>
      </FadeInView>
    );
  }
  return hint ? (
    <AppText variant="bodyMedium" color="textMuted" className="mt-1.5">
      {hint}
    </AppText>
  ) : null;
}
