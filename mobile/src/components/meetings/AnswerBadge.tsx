import type { RsvpAnswer } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { StatusBadge } from '@/components/ui/StatusBadge';

const ICONS: Record<RsvpAnswer, IconName> = { going: 'check', maybe: 'help-outline', no: 'close' };

export function AnswerBadge({ answer }: { answer: RsvpAnswer }) {
  const { t } = useTranslation();

  return (
    <StatusBadge
      icon={ICONS[answer]}
      tone={answer === 'going' ? 'positive' : 'neutral'}
      label={t(`meetings.answers.${answer}`)}
    />
  );
}
