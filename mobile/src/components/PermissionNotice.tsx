import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says what a phone's denied permission turns off, and leads to where it can be granted. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice message={message}>
      <Button variant="link" icon={Settings} label={t('files.openSettings')} onPress={() => Linking.openSettings()} />
    </Notice>
  );
}
