import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { TextBox } from '../src/components/forms/TextBox';
import { ScreenFrame } from '../src/components/layout/ScreenFrame';
import { TitleBar } from '../src/components/layout/TitleBar';
import { SearchResults } from '../src/components/search/SearchResults';

export default function SearchScreen() {
  const { childId } = useLocalSearchParams();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  const header = (
    <TitleBar>
      <TextBox
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        clearButtonMode="while-editing"
        label="Search"
        onChangeText={setText}
        placeholder="Search records"
        returnKeyType="search"
        role="searchbox"
        value={text}
      />
    </TitleBar>
  );
  return (
    <ScreenFrame header={header}>
      <SearchResults childId={childId} query={query} />
    </ScreenFrame>
  );
}
