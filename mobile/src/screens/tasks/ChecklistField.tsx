import { MAX_CHECKLIST_ITEMS, type ChecklistItem } from '@sunrafter/shared/entities/task';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { FieldAction } from '../../components/form/FieldButton';
import { Input } from '../../components/form/Input';
import { useFormField } from '../../components/form/useFormField';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { size, space } from '../../theme/tokens';
import { Tick } from './Tick';

/** The checklist with what has been typed into its last line, if anything. */
export const withTypedItem = (items: ChecklistItem[], text: string, id: string): ChecklistItem[] =>
  text.trim() ? [...items, { id, text, done: false }] : items;

function ItemRow({ name, number, onRemove }: { name: string; number: number; onRemove(): void }): ReactElement {
  const { t } = useTranslation();
  const text = useFormField<string>(`${name}.text`);
  const done = useFormField<boolean>(`${name}.done`);
  const [isEditing, setEditing] = useState(false);
  return (
    <Row gap="xs" style={styles.row}>
      <Tick label={text.value} isDone={done.value} onPress={() => done.setValue(!done.value)} />
      <Stack gap="xs" grow>
        {isEditing ? (
          <Input
            autoFocus
            aria-label={t('tasks.checklist.item', { number })}
            value={text.value}
            onChangeText={text.setValue}
            onBlur={() => setEditing(!text.value.trim())}
            isFaulty={Boolean(text.error)}
          />
        ) : (
          <Touchable onPress={() => setEditing(true)} style={styles.text}>
            <Text tone={done.value ? 'muted' : 'text'}>{text.value}</Text>
          </Touchable>
        )}
        {text.error ? (
          <Text variant="small" tone="error" role="alert">
            {text.error}
          </Text>
        ) : null}
      </Stack>
      <FieldAction icon={X} label={t('tasks.checklist.remove', { text: text.value })} onPress={onRemove} />
    </Row>
  );
}

/** A checklist, and a line for its next item. That line is the form's `typedName` value, so that a save can take it along. */
export function ChecklistField({ name, typedName }: { name: string; typedName: string }): ReactElement {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { value: items, error, setValue: setItems } = useFormField<ChecklistItem[]>(name);
  const typed = useFormField<string>(typedName);

  function add(): void {
    setItems(withTypedItem(items, typed.value, newId()));
    typed.setValue('');
  }

  return (
    <Field label={t('tasks.checklist.label')} error={error ?? typed.error}>
      {items.length > 0 && (
        <CardList>
          {items.map((item, index) => (
            <ItemRow
              key={item.id}
              name={`${name}[${index}]`}
              number={index + 1}
              onRemove={() => setItems(items.filter((other) => other !== item))}
            />
          ))}
        </CardList>
      )}
      {items.length < MAX_CHECKLIST_ITEMS && (
        <Input
          aria-label={t('tasks.checklist.newItem')}
          placeholder={t('tasks.checklist.newItem')}
          value={typed.value}
          onChangeText={typed.setValue}
          onSubmitEditing={add}
          blurOnSubmit={false}
          enterKeyHint="next"
          isFaulty={Boolean(typed.error)}
          trailing={<FieldAction icon={Plus} label={t('tasks.checklist.add')} onPress={add} />}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.lg, paddingVertical: space.xs },
  text: { minHeight: size.touch, justifyContent: 'center' },
});
