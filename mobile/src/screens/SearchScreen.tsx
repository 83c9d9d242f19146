import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SearchField } from '@/components/forms/SearchField';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { Screen } from '@/components/layout/Screen';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { SearchResults } from '@/components/search/SearchResults';
import type { StackScreenProps } from '@/navigation/types';

const FILL_STYLE = { flex: 1 };

export function SearchScreen({ route }: StackScreenProps<'Search'>) {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const searchField = (
    <SearchField
      autoFocus
      label={t('search.placeholder')}
      clearLabel={t('search.clear')}
      className="ml-1 mr-3"
      value={input}
      onChangeText={setInput}
    />
  );

  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => (
        <Screen header={<TopAppBar title={searchField} />}>
          <KeyboardAvoidingView automaticOffset behavior="padding" style={FILL_STYLE}>
            <SearchResults group={group} input={input} />
          </KeyboardAvoidingView>
        </Screen>
      )}
    </GroupLoader>
  );
}
