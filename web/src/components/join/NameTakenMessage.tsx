import { useTranslation } from 'react-i18next';

import { NAME_TAG, TextWithName } from '@/components/ui/TextWithName';

/** The text of `display_name_taken`, with `name` excluded from browser translation. */
export function NameTakenMessage({ name }: { name: string }) {
  const { t } = useTranslation();
  const markup = t('errors.display_name_taken', { displayName: NAME_TAG.name });
  return <TextWithName markup={markup} name={name} />;
}
