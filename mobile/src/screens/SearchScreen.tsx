import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { GroupLoader } from '@/components/groups/GroupLoader';
import { Screen } from '@/components/layout/Screen';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { SearchField } from '@/components/search/SearchField';
import { SearchResults } from '@/components/search/SearchResults';
import type { StackScreenProps } from '@/navigation/types';

const FILL_STYLE = { flex: 1 };

export function SearchScreen({ route }: StackScreenProps<'Search'>) {
  const [input, setInput] = useState('');

  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => (
        <Screen
          header={<TopAppBar title={<SearchField value={input} onChangeText={setInput} />} />}
        >
          <KeyboardAvoidingView automaticOffset behavior="padding" style={FILL_STYLE}>
            <SearchResults group={group} input={input} />
          </KeyboardAvoidingView>
        </Screen>
      )}
    </GroupLoader>
  );
}
