import { AppText } from '@/components/ui/AppText';

export function SectionHeader({ title, className }: { title: string; className?: string }) {
  return (
    <AppText role="heading" variant="labelMedium" color="textMuted" className={className}>
      {title}
    </AppText>
  );
}
