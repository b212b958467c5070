import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The email typed so far goes along, so that nobody types it twice. */
type Typed = { email: string };

export type AuthRoutes = {
  SignIn: undefined;
  CreateCompany: Typed;
  JoinCompany: Typed;
  ForgotPassword: Typed;
  ResetPassword: Typed;
};

export type AuthProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;
