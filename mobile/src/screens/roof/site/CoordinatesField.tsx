import { parsePosition, type PositionProblem } from '@sunrafter/shared/text/parsePosition';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/form/Field';
import { ClearButton } from '../../../components/form/FieldButton';
import { Input } from '../../../components/form/Input';
import { useFormat } from '../../../hooks/useFormat';
import { withSite, type Draft, type StepProps } from '../draft';

interface Typing {
  text: string;
  problem?: PositionProblem;
  /** The draft before the first key, and what the text makes of it. */
  before: Draft;
  after: Draft;
}

/** Takes effect while it is typed, as one step to undo. Text that is no position leaves the site where it was. */
export function CoordinatesField({ draft, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [last, setTyping] = useState<Typing>();
  const typing = last?.after === draft ? last : undefined;

  const angle = (degrees: number, positive: 'n' | 'e', negative: 's' | 'w'): string =>
    `${format.fixed(Math.abs(degrees), 5)}° ${t(`roof.compass.letter.${degrees < 0 ? negative : positive}`)}`;
  const current = draft.hasSite ? `${angle(draft.lat, 'n', 's')}, ${angle(draft.lng, 'e', 'w')}` : '';

  function type(text: string): void {
    const before = typing?.before ?? draft;
    const parsed = parsePosition(text);
    const after = typeof parsed === 'string' ? before : withSite(before, parsed);
    setTyping({ text, before, after, problem: typeof parsed === 'string' && text.trim() ? parsed : undefined });
    if (after !== draft) onChange(after, { amends: draft !== before });
  }

  const label = t('roof.site.coordinates');
  const shown = typing?.text ?? current;
  const isRead = typing && typing.after !== typing.before;
  return (
    <Field
      label={label}
      hint={isRead ? t('roof.site.readAs', { position: current }) : t('roof.site.coordinatesHint')}
      error={typing?.problem && t(`roof.site.problem.${typing.problem}`)}
    >
      <Input
        aria-label={label}
        value={shown}
        onChangeText={type}
        placeholder={t('roof.site.coordinatesExample')}
        isFaulty={Boolean(typing?.problem)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        trailing={shown !== '' && <ClearButton label={label} onPress={() => type('')} />}
      />
    </Field>
  );
}
