import AsyncStorage from '@react-native-async-storage/async-storage';

// Small facts that a device remembers for each account and session. The 1 is the stored format's version.
const mark = (name) => {
  const keyOf = (userId, sessionId) => `${name}:1:${userId}:${sessionId}`;
  return {
    read: async (userId, sessionId) => JSON.parse(await AsyncStorage.getItem(keyOf(userId, sessionId))),
    write: (userId, sessionId, value) =>
      AsyncStorage.setItem(keyOf(userId, sessionId), JSON.stringify(value)),
  };
};

// The seq up to which a session has been in the gallery. It outlives the artwork, so a deleted one stays deleted.
export const savedSeq = mark('saved');

export const lastReadMessage = mark('read');
