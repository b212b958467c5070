import { languages } from '@sunrafter/shared/text/languages';
import { unitSystems } from '@sunrafter/shared/text/units';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList } from '../../components/Card';
import { ChoiceInput } from '../../components/form/ChoiceField';
import { ListRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useServices } from '../../hooks/useServices';
import { useAppStore, useSettings } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { appearances, settingsChanged } from '../../store/settingsSlice';
import { SignOutButton } from './SignOutButton';
import { SyncRow } from './SyncRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useAppStore();
  const settings = useSettings();
  const { version } = useServices();
  return (
    <Screen title={t('settings.title')} subtitle={useMe().email ?? undefined} showsBanner={false}>
      <Section title={t('settings.device')}>
        <Card>
          <ChoiceInput
            label={t('settings.language.label')}
            options={languages.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
            value={settings.language}
            onChange={(language) => dispatch(settingsChanged({ language }))}
          />
          <ChoiceInput
            label={t('settings.units.label')}
            options={unitSystems.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
            value={settings.units}
            onChange={(units) => dispatch(settingsChanged({ units }))}
          />
          <ChoiceInput
            label={t('settings.appearance.label')}
            hint={t('settings.appearance.hint')}
            options={appearances.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
            value={settings.appearance}
            onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
          />
        </Card>
        <CardList>
          <SyncRow />
        </CardList>
      </Section>
      <Section title={t('settings.account')}>
        <CardList>
          <ListRow
            icon={KeyRound}
            title={t('settings.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon={Trash}
            iconTone="error"
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </CardList>
        <SignOutButton />
      </Section>
      <Text variant="caption" tone="muted" align="center">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}
