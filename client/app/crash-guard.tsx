import { hide as hideSplash } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});

/** Offers a way on when a screen fails to draw, in place of a blank page. */
export class CrashGuard extends Component<PropsWithChildren> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch() {
    hideSplash();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          text="Everything that you have saved is safe."
        >
          <Button
            label="Start again"
            onPress={() => this.setState({ crashed: false })}
          />
        </EmptyState>
      </View>
    );
  }
}
