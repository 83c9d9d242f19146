import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/forms/SearchField';

interface MemberFilterFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function MemberFilterField({ query, onChange }: MemberFilterFieldProps) {
  const { t } = useTranslation();

  return (
    <SearchField
      label={t('members.filter.label')}
      clearLabel={t('members.filter.clear')}
      className="mx-4 mb-1 mt-3"
      value={query}
      onChangeText={onChange}
    />
  );
}
