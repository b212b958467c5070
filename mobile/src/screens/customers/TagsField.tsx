import { MAX_TAG_LENGTH } from '@sunrafter/shared/entities/customer';
import { fold } from '@sunrafter/shared/text/search';
import { hasTag, withTypedTags } from '@sunrafter/shared/text/tags';
import { line } from '@sunrafter/shared/validation/fields';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chips';
import { Field } from '../../components/form/Field';
import { FieldAction } from '../../components/form/FieldButton';
import { Input } from '../../components/form/Input';
import { useFormField } from '../../components/form/useFormField';
import { Row } from '../../components/Layout';
import { useTags } from './useTags';

const SUGGESTIONS = 6;

/** The form holds the tag that is still being typed, so that it is saved, and counts as unsaved work. */
export const typedTagField = { typedTag: line(MAX_TAG_LENGTH).default('') };

/** Edits the form's `tags`. Enter or a comma ends a tag. */
export function TagsField(): ReactElement {
  const { t } = useTranslation();
  const { setValues } = useFormikContext<object>();
  const { value: tags, error: listError, setValue: setTags } = useFormField<string[]>('tags');
  const typed = useFormField<string>('typedTag');
  const inUse = useTags();
  const wanted = fold(typed.value.trim());
  const suggestions = inUse
    .filter(({ name }) => !hasTag({ tags }, name) && fold(name).includes(wanted))
    .slice(0, SUGGESTIONS);

  function add(text: string): void {
    const next = withTypedTags(tags, text, inUse);
    if (next.every((tag) => tag.length <= MAX_TAG_LENGTH)) {
      void setValues((values) => ({ ...values, tags: next, typedTag: '' }));
    } else {
      typed.setValue(text);
      typed.onBlur();
    }
  }

  return (
    <Field label={t('customers.tags.label')} error={typed.error ?? listError}>
      <Input
        aria-label={t('customers.tags.label')}
        placeholder={t('customers.tags.placeholder')}
        autoCapitalize="none"
        autoComplete="off"
        value={typed.value}
        isFaulty={Boolean(typed.error)}
        onChangeText={(text) => (text.includes(',') ? add(text) : typed.setValue(text))}
        onSubmitEditing={() => add(typed.value)}
        onBlur={typed.onBlur}
        trailing={
          wanted !== '' && (
            <FieldAction icon={Plus} label={t('customers.tags.confirm')} onPress={() => add(typed.value)} />
          )
        }
      />
      {tags.length + suggestions.length > 0 && (
        <Row wrap style={styles.chips}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              selected
              icon={X}
              label={tag}
              aria-label={t('customers.tags.remove', { tag })}
              onPress={() => setTags(tags.filter((other) => other !== tag))}
            />
          ))}
          {suggestions.map(({ id, name }) => (
            <Chip
              key={id}
              icon={Plus}
              label={name}
              aria-label={t('customers.tags.add', { tag: name })}
              onPress={() => add(name)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
