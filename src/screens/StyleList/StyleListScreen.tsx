import { useFocusEffect, useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import Button from '@components/shared/buttons/Button';
import IconButton from '@components/shared/buttons/IconButton';
import MessageCard from '@components/shared/feedback/MessageCard';
import SearchField from '@components/shared/fields/SearchField';
import Screen from '@components/shared/screen/Screen';
import ScreenHeader from '@components/shared/screen/ScreenHeader';
import StyleNameSheet from '@components/style/StyleNameSheet';
import { useAppContext } from '@hooks/useAppContext';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useShowStyle } from '@hooks/useShowStyle';
import { useStartImport } from '@hooks/useStartImport';
import { formatStyleTitle } from '@services/records/labels';
import { matchesQuery } from '@services/validation/names';
import { layout } from '@theme/layout';
import { formatCount } from '@utils/text';

import FirstLaunchCard from './components/FirstLaunchCard';
import StyleCard from './components/StyleCard';

export default function StyleListScreen(): ReactElement {
  const navigation = useNavigation();
  const { summaries, refreshSummaries, createStyle } = useStore(useAppContext().styleListStore);
  const openOverlay = useOpenOverlay();
  const showStyle = useShowStyle();
  const startImport = useStartImport();
  const [query, setQuery] = useState('');
  useFocusEffect(refreshSummaries);

  function openNewStyleSheet(): void {
    openOverlay(
      <StyleNameSheet
        title="New style"
        submitLabel="Create style"
        onSubmit={(name) => showStyle(createStyle(name))}
      />,
    );
  }

  const isEmpty = summaries.length === 0;
  return (
    <Screen>
      <ScreenHeader
        isRoot
        title="Styles"
        caption={`${isEmpty ? 'Saved' : formatCount(summaries.length, 'style')} on this phone`}
      >
        <IconButton icon={FileInput} label="Import" onPress={() => startImport('styleList')} />
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      {isEmpty ? (
        <FirstLaunchCard onNewStyle={openNewStyleSheet} />
      ) : (
        <>
          <View style={layout.toolbar}>
            <SearchField label="Search styles" surface="card" value={query} onChange={setQuery} />
          </View>
          <FlatList
            data={summaries.filter((summary) => matchesQuery(formatStyleTitle(summary), query))}
            renderItem={({ item }) => <StyleCard summary={item} />}
            initialNumToRender={4}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={layout.scrollContent}
            ListEmptyComponent={
              <MessageCard
                icon={SearchX}
                title="No matching styles"
                message="Check the spelling, or search for part of the name."
              >
                <Button label="Show all styles" variant="secondary" onPress={() => setQuery('')} />
              </MessageCard>
            }
          />
          <View style={layout.footer}>
            <Button label="New style" icon={Plus} onPress={openNewStyleSheet} style={layout.grow} />
          </View>
        </>
      )}
    </Screen>
  );
}
