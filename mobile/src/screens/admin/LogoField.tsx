import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/Disc';
import { Field } from '../../components/form/Field';
import { useFormField } from '../../components/form/useFormField';
import { Row } from '../../components/Layout';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import { useSystemSetting } from '../../hooks/useSystemSetting';
import type { LocalFile } from '../../sync/Editor';
import { CompanyLogo } from './CompanyLogo';

/** Sharp in a letterhead, and small enough to go into every PDF. */
const LOGO_PX = 600;

/** Reads and writes the form's `logoFileId` and `newLogo`. */
export function LogoField(): ReactElement {
  const { t } = useTranslation();
  const { pickFiles, scaleImage, deniedSources } = useServices();
  const [denied = [], recheck] = useSystemSetting(deniedSources);
  const attempt = useAttempt();
  const stored = useFormField<string | null>('logoFileId');
  const picked = useFormField<LocalFile | null>('newLogo');
  const [isUnreadable, setUnreadable] = useState(false);
  const hasLogo = Boolean(picked.value ?? stored.value);

  async function pick(): Promise<void> {
    const [file] = await pickFiles(denied.includes('photos') ? 'documents' : 'photos', { multiple: false });
    if (!file) return recheck();
    // PNG keeps a transparent background.
    const format = file.mime === 'image/jpeg' ? 'jpeg' : 'png';
    const scaled = await scaleImage(file.uri, { longestSidePx: LOGO_PX, format, quality: 0.9 }).catch(() => undefined);
    setUnreadable(!scaled);
    if (scaled) picked.setValue({ ...scaled, name: `logo.${format}`, mime: `image/${format}` });
  }

  function remove(): void {
    picked.setValue(null);
    stored.setValue(null);
  }

  return (
    <Field
      label={t('admin.company.logo')}
      hint={t('admin.company.logoHint')}
      error={isUnreadable ? t('admin.company.logoUnreadable') : undefined}
    >
      <Row wrap gap="md">
        <CompanyLogo fileId={stored.value} pickedUri={picked.value?.uri} />
        <Button
          variant="secondary"
          label={t(hasLogo ? 'admin.company.changeLogo' : 'admin.company.chooseLogo')}
          onPress={() => attempt(pick)}
        />
        {hasLogo && <IconButton icon={Trash} label={t('admin.company.removeLogo')} onPress={remove} />}
      </Row>
    </Field>
  );
}
