import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import { SignInScreen } from './SignInScreen';

const AuthStack = createNativeStackNavigator();

/** It has no links, so an address opened while signed out is still there to follow after the sign-in. */
export function AuthNavigator(): ReactElement {
  return (
    <NavigationRoot>
      <AuthStack.Navigator screenOptions={{ headerShown: false }}>
        <AuthStack.Screen name="SignIn" component={SignInScreen} />
      </AuthStack.Navigator>
    </NavigationRoot>
  );
}
