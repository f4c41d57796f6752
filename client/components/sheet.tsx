import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { IconButton } from './button';
import { Row } from './layout';
import { Messages } from './messages';
import { useStyles } from './overlay-styles';
import { Text } from './text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False for a list that scrolls by itself. The sheet is then tall. */
  scroll?: boolean;
  children: ReactNode;
}

/** A panel at the foot of the screen, near the thumb. Mount it to open it. */
export function Sheet({
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: Props) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.gutter);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={styles.outside}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // In a browser, the tap would go on to what lies under the sheet.
            event.preventDefault();
            onClose();
          }}
        />
        <View style={[styles.sheet, !scroll && styles.tall, { paddingBottom }]}>
          <Messages rank="sheet" />
          <Row spread style={styles.bar}>
            <Text variant="header" role="heading">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
