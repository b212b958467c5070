import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Disc';
import { ClearButton } from './form/FieldButton';
import { Input } from './form/Input';
import { Row, Stack } from './Layout';

interface Props {
  value: string;
  onChange(query: string): void;
  placeholder?: string;
  /** Adds a button for further filters, with the number that are on. */
  filters?: { count: number; onPress(): void };
}

export function SearchBar({ value, onChange, placeholder, filters }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('common.search');
  return (
    <Row>
      <Stack grow>
        <Input
          role="searchbox"
          aria-label={label}
          icon={Search}
          value={value}
          onChangeText={onChange}
          placeholder={placeholder ?? label}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={value !== '' && <ClearButton label={label} onPress={() => onChange('')} />}
        />
      </Stack>
      {filters && (
        <IconButton
          icon={SlidersHorizontal}
          label={t('common.filters')}
          badge={filters.count}
          onPress={filters.onPress}
        />
      )}
    </Row>
  );
}
