import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { LanguageScreen } from '@/screens/LanguageScreen';
import { SignInScreen } from '@/screens/SignInScreen';

import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
    </Stack.Navigator>
  );
}
