import UsersRound from 'lucide-react-native/icons/users-round';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { SignedOutState } from '../../components/SignedOutState.js';
import { TabAppBar } from '../../components/TabAppBar.js';
import { useFriends } from '../../hooks/useFriends.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { spacing } from '../../styles/tokens.js';
import { FriendSections } from './FriendSections.js';
import { SearchResults } from './SearchResults.js';
import { useDebouncedValue } from './useDebouncedValue.js';

const SEARCH_DELAY_MS = 250;

function FriendsContent() {
  const friendList = useFriends();
  const inputRef = useRef(null);
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim(), inputText ? SEARCH_DELAY_MS : 0);

  return (
    <>
      <SearchField
        ref={inputRef}
        label="Find people by name"
        value={inputText}
        onChangeText={setInputText}
        style={styles.search}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        {searchText ? (
          <SearchResults searchText={searchText} onClear={() => setInputText('')} />
        ) : (
          <FriendSections friendList={friendList} onFindPeople={() => inputRef.current.focus()} />
        )}
      </KeyboardAvoidingView>
    </>
  );
}

export function FriendsScreen() {
  const userId = useSelector(selectUserId);
  return (
    <Screen>
      <TabAppBar title="Friends" />
      <OfflineBanner />
      {userId ? (
        <FriendsContent key={userId} />
      ) : (
        <SignedOutState
          icon={UsersRound}
          title="Better with friends"
          message="Sign in to find people you know and choose whose photos you see."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.lg, marginBottom: spacing.xs },
  results: { flex: 1 },
});
