import { useIsFocused } from '@react-navigation/native';
import { signInBody } from '@roundbrush/core/api/accounts';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { FormField } from '@/components/form-field';
import { Mark } from '@/components/mark';
import { PasswordField } from '@/components/password-field';
import { ScreenMessages } from '@/components/screen';
import { Text } from '@/components/text';
import { nextField } from '@/components/text-field';
import { useAccount } from '@/hooks/use-account';
import { useServerForm } from '@/hooks/use-server-form';
import { fixedColors, space } from '@/theme';
import type { AuthProps } from './auth-navigator';
import { emailInput } from './email-input';
import { useStyles } from './sign-in-styles';

export function SignIn({ navigation }: AuthProps<'SignIn'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inFront = useIsFocused();
  const { user, expired, signIn } = useAccount();
  const form = useServerForm(
    signInBody,
    { email: user?.email ?? '', password: '' },
    signIn,
  );
  const typed = () => ({ email: form.getValues('email') });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {inFront && <StatusBar style="light" />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <LinearGradient
          colors={fixedColors.gradient}
          style={[styles.welcome, { paddingTop: insets.top + space.section }]}
        >
          <Mark size={96} />
          <Text
            variant="title"
            role="heading"
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            Roundbrush
          </Text>
          <Text variant="input" center style={styles.promise}>
            Your diary, your clients and the road between them.
          </Text>
        </LinearGradient>
        <View
          style={[styles.form, { paddingBottom: insets.bottom + space.gutter }]}
        >
          {expired && (
            <Callout
              tone="warning"
              text="Please sign in again. Your changes are safe on this phone, and will be sent then."
            />
          )}
          <FormField
            control={form.control}
            {...emailInput}
            {...nextField(() => form.setFocus('password'))}
          />
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
          <Button
            label="Forgot password?"
            kind="plain"
            small
            onPress={() => navigation.navigate('ForgotPassword', typed())}
            style={styles.forgot}
          />
          {form.problem && <Callout tone="danger" text={form.problem} />}
          <Button label="Sign in" busy={form.busy} onPress={form.submit} />
          <Button
            label="Create an account"
            kind="secondary"
            onPress={() => navigation.navigate('SignUp', typed())}
          />
        </View>
      </ScrollView>
      <View style={{ bottom: insets.bottom }}>
        <ScreenMessages rank="page" />
      </View>
    </KeyboardAvoidingView>
  );
}
