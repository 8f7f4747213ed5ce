import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../Banner';

// It lies over the desk, because a banner that took room would move the page under a finger.
// On a small screen it covers part of the page, so it can be put away.
export function DeskNotice(banner) {
  const [isDismissed, setDismissed] = useState(false);
  return isDismissed ? null : (
    <Banner {...banner} onDismiss={() => setDismissed(true)} style={styles.notice} />
  );
}

const styles = StyleSheet.create({
  // Not quite opaque: without a GPU, Chromium shifts a canvas that an opaque layer partly covers.
  notice: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.98 },
});
