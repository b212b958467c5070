import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import { AuthFrame } from './AuthFrame';
import { ForgotPasswordScreen, ResetPasswordScreen } from './PasswordScreens';
import type { AuthRoutes } from './routes';
import { SignInScreen } from './SignInScreen';
import { CreateCompanyScreen, JoinCompanyScreen } from './SignUpScreens';

const AuthStack = createNativeStackNavigator<AuthRoutes>();

/** It has no links, so an address opened while signed out is still there to follow after the sign-in. */
export function AuthNavigator(): ReactElement {
  return (
    <NavigationRoot>
      <AuthFrame>
        <AuthStack.Navigator screenOptions={{ headerShown: false }}>
          <AuthStack.Screen name="SignIn" component={SignInScreen} />
          <AuthStack.Screen name="CreateCompany" component={CreateCompanyScreen} />
          <AuthStack.Screen name="JoinCompany" component={JoinCompanyScreen} />
          <AuthStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <AuthStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </AuthStack.Navigator>
      </AuthFrame>
    </NavigationRoot>
  );
}
