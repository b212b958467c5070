import type { Panel } from '@sunrafter/shared/entities/roofDesign';
import type { ProblemCode } from '@sunrafter/shared/problems';
import { misfitsOf } from '@sunrafter/shared/solar/panelFit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from './draft';

interface Refused {
  problem: ProblemCode;
  /** Where the panel would have gone. */
  panel?: Panel;
}

/** The last refused action, for as long as the draft stays as it was. Without one, `text` counts panels that no longer fit. */
export function useRefusal(draft: Draft): { text?: string; panel?: Panel; set(refused?: Refused, on?: Draft): void } {
  const { t } = useTranslation();
  const [last, setLast] = useState<Refused & { draft: Draft }>();
  const set = (refused?: Refused, on = draft): void => setLast(refused && { ...refused, draft: on });
  if (last?.draft === draft) return { text: t(`problems.${last.problem}`), panel: last.panel, set };
  if (last) setLast(undefined);
  const count = misfitsOf(draft).size;
  return { text: count ? t('roof.panels.misfits', { count }) : undefined, set };
}
