import { roofKwp, type Roof } from '@sunrafter/shared/entities/roofDesign';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

/** `14 panels · 6.16 kWp` */
export function useSizeText(): (roof: Roof) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (roof) => {
    const count = roof.panels.length;
    return count
      ? t('roof.size', { count, panels: format.number(count), kwp: format.number(roofKwp(roof)) })
      : t('roof.noPanels');
  };
}
