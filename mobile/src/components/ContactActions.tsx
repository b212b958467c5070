import type { Customer } from '@sunrafter/shared/entities/customer';
import Mail from 'lucide-react-native/icons/mail';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactLinks, type Site } from '../hooks/useContactLinks';
import { QuickAction } from './Disc';
import { Row } from './Layout';

const actions = [
  ['call', Phone],
  ['write', Mail],
  ['navigate', Navigation],
] as const;

interface Props {
  customer: Customer | undefined;
  /** The request or project that directions lead to. */
  site?: Site;
  /** Further `QuickAction`s. */
  children?: ReactNode;
}

/** The row that opens a detail screen: call, write and get directions. */
export function ContactActions({ customer, site, children }: Props): ReactElement {
  const { t } = useTranslation();
  const links = useContactLinks(customer, site);
  return (
    <Row align="flex-start" gap="none">
      {actions.map(([action, icon]) => (
        <QuickAction
          key={action}
          icon={icon}
          label={t(`customers.actions.${action}`)}
          disabled={!links[action]}
          onPress={() => links[action]?.()}
        />
      ))}
      {children}
    </Row>
  );
}
