import { defineTexts } from '../defineTexts';

export const roof = defineTexts({
  en: {
    add: 'New roof design',
    size_one: '{{count}} panel · {{kwp}} kWp',
    size_other: '{{count}} panels · {{kwp}} kWp',
    noPanels: 'No panels yet',
    canvas: { credit: 'Google Maps' },
    faceCount_one: '{{count}} roof face',
    faceCount_other: '{{count}} roof faces',
  },
  de: {
    add: 'Neue Dachplanung',
    size_one: '{{count}} Modul · {{kwp}} kWp',
    size_other: '{{count}} Module · {{kwp}} kWp',
    noPanels: 'Noch keine Module',
    canvas: { credit: 'Google Maps' },
    faceCount_one: '{{count}} Dachfläche',
    faceCount_other: '{{count}} Dachflächen',
  },
});
