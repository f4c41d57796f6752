import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { IconButton } from './button';
import { Row } from './layout';
import { Messages } from './messages';
import { useStyles } from './screen-styles';
import { Text } from './text';

interface BodyProps extends ScrollViewProps {
  gap?: number;
}

/** Scrolling content with the page's gutters. */
export function ScrollBody({ gap = space.section, ...rest }: BodyProps) {
  const styles = useStyles();
  const paddingBottom = space.gutter + useSafeAreaInsets().bottom;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
    />
  );
}

/** Toasts and questions show in the screen that is in front. */
export const ScreenMessages = ({ rank }: { rank: 'page' | 'footer' }) =>
  useIsFocused() ? <Messages rank={rank} /> : null;

/** The main action, pinned under the content. Toasts stay clear of it. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 16);
  return (
    <View>
      <ScreenMessages rank="footer" />
      <View style={[styles.footer, { paddingBottom }]}>{children}</View>
    </View>
  );
}

interface Props {
  title?: string;
  /** A tab has a large title. A page has a back arrow, and a form a cross. */
  kind?: 'tab' | 'page' | 'form';
  /** Replaces going back. Null leaves no way back. */
  onBack?: (() => void) | null;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** More of the white header, under the title bar. It has no gutters. */
  header?: ReactNode;
  footer?: ReactNode;
  /** False for content that scrolls by itself. It then has no gutters. */
  scroll?: boolean;
  gap?: number;
  children: ReactNode;
}

export function Screen({
  title,
  kind = 'page',
  onBack,
  actions,
  header,
  footer,
  scroll = true,
  gap,
  children,
}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tab = kind === 'tab';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Row gap={4} style={tab ? styles.tabBar : styles.bar}>
          {!tab && (
            <View style={styles.side}>
              {onBack !== null && (
                <IconButton
                  icon={kind === 'form' ? X : ArrowLeft}
                  label={kind === 'form' ? 'Close' : 'Back'}
                  onPress={onBack ?? navigation.goBack}
                />
              )}
            </View>
          )}
          <Text
            role={title ? 'heading' : undefined}
            variant={tab ? 'title' : 'header'}
            center={!tab}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
          <Row gap={tab ? 8 : 0} style={styles.side}>
            {actions}
          </Row>
        </Row>
        {header}
      </View>
      <View style={styles.body}>
        {scroll ? <ScrollBody gap={gap}>{children}</ScrollBody> : children}
      </View>
      {footer ? (
        <Footer>{footer}</Footer>
      ) : (
        <View style={{ bottom: tab ? 0 : insets.bottom }}>
          <ScreenMessages rank="page" />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
