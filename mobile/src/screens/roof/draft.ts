import type { Customer } from '@sunrafter/shared/entities/customer';
import type { Request } from '@sunrafter/shared/entities/request';
import { roofDesignSchema, type RoofDesign } from '@sunrafter/shared/entities/roofDesign';
import { moveSite } from '@sunrafter/shared/solar/faceEdits';
import type { Position } from '@sunrafter/shared/solar/ground';
import { misfitsOf } from '@sunrafter/shared/solar/panelFit';
import { roofLimits } from '@sunrafter/shared/solar/roofLimits';
import { flag, list, object } from '@sunrafter/shared/validation/fields';
import { number, type InferType } from 'yup';

export const steps = ['site', 'faces', 'panels', 'sun'] as const;
export type Step = (typeof steps)[number];

export const draftSchema = roofDesignSchema.omit(['requestId', 'projectId']).shape({
  /** Faces can be drawn before the site is known. Until then, they stand at latitude and longitude 0. */
  hasSite: flag(false),
  /** The corners so far of an outline that is being traced, on the ground. */
  trace: list(object({ x: number().required(), y: number().required() }), roofLimits.corners),
});

/** A design while it is being worked on. */
export type Draft = InferType<typeof draftSchema>;

export interface StepProps {
  draft: Draft;
  /** An amendment is undone together with the change before it. */
  onChange(draft: Draft, options?: { amends: boolean }): void;
}

export const draftOf = ({ lat, lng, faces, panels, panelItemId, panelSpecs }: RoofDesign): Draft => ({
  lat,
  lng,
  faces,
  panels,
  panelItemId,
  panelSpecs,
  hasSite: true,
  trace: [],
});

/** Starts at the job's position, or at the customer's if the job is at their own address. */
export function blankDraft(site?: Pick<Request, 'siteAddress' | 'lat' | 'lng'>, customer?: Customer): Draft {
  const isAtHome = !site?.siteAddress || site.siteAddress === customer?.address;
  const place = [site, isAtHome ? customer : undefined].find((known) => known?.lat != null && known.lng != null);
  return draftSchema.cast({ lat: place?.lat ?? 0, lng: place?.lng ?? 0, hasSite: Boolean(place) });
}

export const withSite = (draft: Draft, site: Position): Draft => ({ ...moveSite(draft, site), hasSite: true });

export const isComplete = (draft: Draft, step: Step): boolean =>
  ({
    site: draft.hasSite,
    faces: draft.faces.length > 0 && !draft.trace.length,
    panels: draft.panels.length > 0 && !misfitsOf(draft).size,
    sun: false,
  })[step];

/** The first step that has something left to do. */
export const openStep = (draft: Draft): Step => steps.find((step) => !isComplete(draft, step))!;

interface Gap {
  step: Step;
  reason: 'site' | 'trace' | 'faces' | 'panels' | 'misfits';
}

/** What must be seen to before the draft can be saved, and where. */
export function gapOf(draft: Draft, needsPanels: boolean): Gap | undefined {
  if (draft.trace.length) return { step: 'faces', reason: 'trace' };
  if (!draft.hasSite) return { step: 'site', reason: 'site' };
  if (!draft.faces.length) return { step: 'faces', reason: 'faces' };
  if (needsPanels && !draft.panels.length) return { step: 'panels', reason: 'panels' };
  return misfitsOf(draft).size ? { step: 'panels', reason: 'misfits' } : undefined;
}
