import BottomSheet from '@gorhom/bottom-sheet';
import { countCharacters, LIMITS } from '@shared-drawing/protocol';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { colors, radii, shadows, sizes, spacing, type } from '../../../constants/theme';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { ChatMessages } from './ChatMessages';
import { SheetTextInput } from './SheetTextInput';

const SNAP_POINTS = ['58%'];
const COUNT_SHOWS_FROM = LIMITS.chatLength - 100;

function ChatNotice({ isOnline, history }) {
  if (!isOnline)
    return <Banner tone="warning" icon={WifiOff} text="Chat is paused until you are back online." />;
  if (!history.isError) return null;
  const retry = { label: 'Try again', onPress: () => history.refetch() };
  return <Banner tone="error" text="Couldn’t load earlier messages." action={retry} />;
}

function emptyTextOf({ isLoading, isSuccess }) {
  if (isLoading) return 'Loading messages…';
  return isSuccess ? 'No messages yet. Say hello!' : null;
}

export function ChatSheet({ chat, userId, partnerName, isOnline }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  useAndroidBack(chat.close);
  const length = countCharacters(chat.draft.trim());

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={SNAP_POINTS}
      topInset={top}
      enableDynamicSizing={false}
      enablePanDownToClose
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      android_keyboardInputMode="adjustPan"
      onClose={chat.close}
      backgroundStyle={styles.sheet}
      handleIndicatorStyle={styles.grip}
      style={{ marginLeft: left, marginRight: right }}
    >
      <View style={styles.header}>
        <Text role="heading" numberOfLines={1} style={styles.title}>
          Chat with {partnerName}
        </Text>
        <IconButton icon={X} label="Close chat" onPress={chat.close} />
      </View>
      <ChatNotice isOnline={isOnline} history={chat.history} />
      <ChatMessages
        messages={chat.messages}
        userId={userId}
        partnerName={partnerName}
        emptyText={emptyTextOf(chat.history)}
      />
      <View style={[styles.composer, { paddingBottom: bottom + spacing.sm }]}>
        <InlineError text={chat.problem} />
        <View style={styles.row}>
          <SheetTextInput
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.muted}
            readOnly={!isOnline}
            value={chat.draft}
            onChangeText={chat.setDraft}
            returnKeyType="send"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={chat.send}
            style={styles.input}
          />
          {length >= COUNT_SHOWS_FROM && <Text style={type.caption}>{`${length}/${LIMITS.chatLength}`}</Text>}
          <IconButton icon={SendHorizontal} label="Send" disabled={!chat.canSend} onPress={chat.send} />
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...shadows.raised,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    borderRadius: 0,
  },
  grip: { backgroundColor: colors.outline },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { ...type.subheading, flex: 1 },
  composer: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    outlineColor: colors.selection,
  },
});
