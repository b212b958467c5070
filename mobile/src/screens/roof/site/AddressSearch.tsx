import type { Place } from '@sunrafter/shared/text/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CardList } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { Notice } from '../../../components/Notice';
import { ListRow } from '../../../components/Rows';
import { SearchBar } from '../../../components/SearchBar';
import { usePlaces } from './usePlaces';

export function AddressSearch({ onPick }: { onPick(place: Place): void }): ReactElement {
  const { t } = useTranslation();
  const [{ text, isPicked }, setEntry] = useState({ text: '', isPicked: false });
  const query = isPicked ? '' : text;
  const places = usePlaces(query);

  function pick(place: Place): void {
    Keyboard.dismiss();
    setEntry({ text: place.address, isPicked: true });
    onPick(place);
  }

  return (
    <Field label={t('roof.site.address')} hint={t('roof.site.addressHint')}>
      <SearchBar
        value={text}
        placeholder={t('roof.site.addressExample')}
        onChange={(next) => setEntry({ text: next, isPicked: false })}
      />
      {places &&
        (places.length ? (
          <CardList>
            {places.map((place) => (
              <ListRow key={place.address} icon={MapPin} title={place.address} onPress={() => pick(place)} />
            ))}
          </CardList>
        ) : (
          <Notice message={t('roof.site.noMatch')} />
        ))}
    </Field>
  );
}
