import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { Step, StepProps } from './draft';
import { FacesStep } from './faces/FacesStep';
import { PanelsStep } from './panels/PanelsStep';
import { SiteStep } from './site/SiteStep';
import { SunStep } from './sun/SunStep';

interface Props extends StepProps {
  step: Step;
  /** Changes whenever the draft does. */
  revision: number;
  onStep(step: Step): void;
  /** Actions on the whole design, which the last step offers. */
  children: ReactNode;
}

/** A step, or the way back to the one that it depends on. */
export function StepContent({ step, revision, onStep, children, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft } = props;
  const needs = (earlier: 'site' | 'faces'): ReactElement => (
    <ScrollView>
      <EmptyState
        icon={earlier === 'site' ? MapPin : House}
        title={t(`roof.needs.${earlier}.title`)}
        message={t(`roof.needs.${earlier}.message`)}
      >
        <Button label={t(`roof.needs.${earlier}.action`)} onPress={() => onStep(earlier)} />
      </EmptyState>
    </ScrollView>
  );

  if (step === 'site') return <SiteStep {...props} />;
  if (step === 'faces') return <FacesStep {...props} />;
  if (step === 'panels') return draft.faces.length ? <PanelsStep {...props} /> : needs('faces');
  return draft.hasSite ? <SunStep roof={draft} revision={revision} actions={children} /> : needs('site');
}
