import { useNavigation } from '@react-navigation/native';
import type { RoofDesign } from '@sunrafter/shared/entities/roofDesign';
import { seesFinance } from '@sunrafter/shared/roles';
import isEqual from 'fast-deep-equal';
import Redo from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/Disc';
import { JobPicker } from '../../components/JobPicker';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useDelete } from '../../hooks/useDelete';
import { useJob, type Job } from '../../hooks/useJob';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useActor } from '../../hooks/useStore';
import { blankDraft, draftOf, gapOf, openStep, steps } from './draft';
import { StepContent } from './StepContent';
import { StepTabs } from './StepTabs';
import { useHistory } from './useHistory';
import { useKeptWork, type KeptWork } from './useKeptWork';
import { useSaveDesign } from './useSaveDesign';

type AfterSave = 'stay' | 'leave' | 'calculate';

const jobOf = ({ requestId, projectId }: RoofDesign): Job => ({
  requestId: requestId ?? undefined,
  projectId: projectId ?? undefined,
});

interface Props {
  opened?: RoofDesign;
  job: Job;
  onSaved(id: string): void;
}

export function Designer({ opened, onSaved, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useActor();
  const saveDesign = useSaveDesign();
  const remove = useDelete();

  const [saved, setSaved] = useState(opened);
  const job = saved ? jobOf(saved) : props.job;
  const { site, customer } = useJob(job);
  const [clean, setClean] = useState(() => (opened ? draftOf(opened) : blankDraft(site, customer)));
  const { present: draft, position, canRedo, change, travel } = useHistory(clean);
  const [step, setStep] = useState(() => openStep(clean));
  const [awaitsJob, setAwaitsJob] = useState<AfterSave>();
  const [isLeaving, setLeaving] = useState(false);
  const isSaving = useRef(false);

  function resume({ draft: kept, version }: KeptWork): void {
    change(kept);
    setStep(openStep(kept));
    if (opened) setSaved({ ...opened, version: version ?? opened.version });
    showToast(t('roof.restored'), 'info');
  }

  const unsaved = isLeaving || isEqual(draft, clean) ? undefined : draft;
  const workName = saved?.id ?? job.projectId ?? job.requestId ?? 'new';
  useKeptWork(workName, { draft: unsaved, version: saved?.version }, resume);
  useLeaveGuard(Boolean(unsaved));
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  async function saveTo(owner: Job, then: AfterSave): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    const design = await saveDesign(draft, owner, saved).finally(() => (isSaving.current = false));
    if (!design) return;
    setSaved(design);
    setClean(draft);
    onSaved(design.id);
    setLeaving(then === 'leave');
    if (then === 'calculate') navigation.navigate('Calculator', { ...jobOf(design), roofDesignId: design.id });
    else showToast(t('common.saved'));
  }

  async function save(then: AfterSave): Promise<void> {
    const gap = gapOf(draft, then === 'calculate');
    if (gap) {
      setStep(gap.step);
      showToast(t(`roof.gap.${gap.reason}`), 'warning');
    } else if (site) await saveTo(job, then);
    else setAwaitsJob(then);
  }

  const next = steps[steps.indexOf(step) + 1];
  return (
    <Screen
      wide
      scrolls={false}
      title={t('terms.entity.roofDesign')}
      subtitle={site?.siteAddress || customer?.name}
      actions={
        <>
          <IconButton icon={Undo} label={t('roof.undo')} disabled={!position} onPress={() => travel(-1)} />
          <IconButton icon={Redo} label={t('roof.redo')} disabled={!canRedo} onPress={() => travel(1)} />
        </>
      }
      pinned={<StepTabs draft={draft} step={step} onChange={setStep} />}
      footer={
        next ? (
          <ButtonRow>
            <Button variant="secondary" label={t('common.save')} onPress={() => save('stay')} />
            <Button label={t('roof.next')} onPress={() => setStep(next)} />
          </ButtonRow>
        ) : (
          <ButtonRow>
            {seesFinance(role) && (
              <Button variant="secondary" label={t('roof.calculate')} onPress={() => save('calculate')} />
            )}
            <Button label={t('roof.save')} onPress={() => save('leave')} />
          </ButtonRow>
        )
      }
    >
      <StepContent step={step} draft={draft} revision={position} onChange={change} onStep={setStep}>
        {saved && (
          <IconButton
            icon={Trash}
            label={t('roof.delete')}
            onPress={async () => setLeaving(await remove('roofDesign', saved.id, t('roof.thisDesign')))}
          />
        )}
      </StepContent>
      {awaitsJob && (
        <JobPicker onPick={(picked) => saveTo(picked, awaitsJob)} onClose={() => setAwaitsJob(undefined)} />
      )}
    </Screen>
  );
}
