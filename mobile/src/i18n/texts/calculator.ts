import { defineTexts } from '../defineTexts';

export const calculator = defineTexts({
  en: {
    add: 'New calculation',
    empty: { title: 'No calculations yet', message: 'Size the system from the electricity bill.' },
    panels_one: '{{number}} panel',
    panels_other: '{{number}} panels',
    years: '{{years}} years',
    overYears: 'over {{years}} years',
    paybackOf: 'Payback {{payback}}',
  },
  de: {
    add: 'Neue Berechnung',
    empty: { title: 'Noch keine Berechnungen', message: 'Legen Sie die Anlage anhand der Stromrechnung aus.' },
    panels_one: '{{number}} Modul',
    panels_other: '{{number}} Module',
    years: '{{years}} Jahre',
    overYears: 'über {{years}} Jahre',
    paybackOf: 'Amortisation {{payback}}',
  },
});
