import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useNotice } from '@/hooks/use-notice';
import { radius } from '@/theme';

const styles = StyleSheet.create({
  anchor: { zIndex: 1 },
  wrapper: { paddingBottom: 0, paddingHorizontal: 12 },
  toast: { borderRadius: radius.card },
});

/** Floats just above the place where it is put. */
export function Toast() {
  const { notice, dismiss } = useNotice();
  if (!notice) return null;
  return (
    <View style={styles.anchor}>
      <Snackbar
        visible
        role="status"
        duration={Infinity}
        onDismiss={dismiss}
        action={notice.action}
        elevation={0}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
      >
        {notice.text}
      </Snackbar>
    </View>
  );
}
