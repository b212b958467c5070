import { loginSchema } from '@sunrafter/shared/accounts/schemas';
import { LinearGradient } from 'expo-linear-gradient';
import { FormikProvider } from 'formik';
import Building from 'lucide-react-native/icons/building';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { FormScrollView } from '../../components/FormScrollView';
import { Submit } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { Ending } from '../../store/accountSlice';
import { radius, space } from '../../theme/tokens';
import { useIsDesktop, useTheme } from '../../theme/useTheme';
import { Hero } from './Brand';
import { EmailField } from './fields';
import { Removed } from './Removed';
import type { AuthProps } from './routes';

type Props = Pick<AuthProps<'SignIn'>, 'navigation'>;

function SignInForm({ navigation, expired }: Props & { expired?: Ending }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useForm({
    schema: loginSchema,
    initialValues: { email: expired?.email ?? '', password: '' },
    onSubmit: (values) => account.signIn('/auth/login', values),
  });
  const typed = { email: form.values.email };
  return (
    <FormikProvider value={form}>
      <Text variant="title" role="heading">
        {t('auth.welcome')}
      </Text>
      {expired && <Notice tone="warning" message={t('auth.expired', { count: expired.unsent.length })} />}
      <EmailField submits />
      <TextField name="password" kind="password" label={t('auth.password')} submits />
      <Stack gap="sm">
        <Submit label={t('auth.signIn')} />
        <Button
          variant="link"
          label={t('auth.forgot.link')}
          onPress={() => navigation.navigate('ForgotPassword', typed)}
        />
        <Row gap="md">
          <Stack grow>
            <Divider />
          </Stack>
          <Text variant="small" tone="muted">
            {t('auth.newHere')}
          </Text>
          <Stack grow>
            <Divider />
          </Stack>
        </Row>
        <Button
          variant="secondary"
          icon={Building}
          label={t('auth.create.title')}
          onPress={() => navigation.navigate('CreateCompany', typed)}
        />
        <Button
          variant="secondary"
          icon={Ticket}
          label={t('auth.join.title')}
          onPress={() => navigation.navigate('JoinCompany', typed)}
        />
      </Stack>
    </FormikProvider>
  );
}

export function SignInScreen({ navigation }: Props): ReactElement {
  const theme = useTheme();
  const isDesktop = useIsDesktop();
  const { bottom } = useSafeAreaInsets();
  const ending = useAppSelector(({ account }) => (account.phase === 'signedOut' ? account.ending : undefined));
  return (
    <Page>
      <FormScrollView bounces={false} contentContainerStyle={styles.scroller}>
        {!isDesktop && <Hero />}
        <LinearGradient
          colors={theme.page}
          style={[styles.panel, !isDesktop && styles.overHero, { paddingBottom: bottom }]}
        >
          <Stack gap={isDesktop ? 'xl' : 'lg'} style={styles.content}>
            {ending?.reason === 'removed' ? (
              <Removed ending={ending} />
            ) : (
              <SignInForm navigation={navigation} expired={ending} />
            )}
          </Stack>
        </LinearGradient>
      </FormScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1 },
  panel: { flexGrow: 1, justifyContent: 'center' },
  overHero: { marginTop: -radius.dialog, borderTopLeftRadius: radius.dialog, borderTopRightRadius: radius.dialog },
  content: { alignSelf: 'center', width: '100%', maxWidth: 420, padding: space.xl },
});
