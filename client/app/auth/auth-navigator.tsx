import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { ForgotPassword } from './forgot-password';
import { ResetPassword } from './reset-password';
import { SignIn } from './sign-in';
import { SignUp } from './sign-up';

type AuthParams = {
  SignIn: undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

export type AuthProps<Name extends keyof AuthParams> = NativeStackScreenProps<
  AuthParams,
  Name
>;

const Stack = createNativeStackNavigator<AuthParams>();

export const AuthNavigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="SignIn" component={SignIn} />
    <Stack.Screen name="SignUp" component={SignUp} />
    <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
    <Stack.Screen name="ResetPassword" component={ResetPassword} />
  </Stack.Navigator>
);
