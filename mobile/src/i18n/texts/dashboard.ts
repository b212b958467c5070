import { defineTexts } from '../defineTexts';

export const dashboard = defineTexts({
  en: {
    openRequests: 'Open requests',
    activeProjects: 'Active projects',
    overdueTasks: 'Overdue tasks',
    lowStock: 'Low stock',
    myProjects: 'My projects',
    followUp: 'Follow-up',
    free: 'Nothing planned',
    freeHint: 'Your visits, call-backs and due tasks show here.',
    empty: {
      title: 'No data yet',
      message: 'Add your first customer or request, and this screen shows how the business is doing.',
      addCustomer: 'Add customer',
      addRequest: 'Add request',
      setUp: 'Set up team and catalogue',
    },
  },
  de: {
    openRequests: 'Offene Anfragen',
    activeProjects: 'Laufende Projekte',
    overdueTasks: 'Überfällige Aufgaben',
    lowStock: 'Knapper Bestand',
    myProjects: 'Meine Projekte',
    followUp: 'Wiedervorlage',
    free: 'Nichts geplant',
    freeHint: 'Hier stehen Ihre Termine und fälligen Aufgaben.',
    empty: {
      title: 'Noch keine Daten',
      message: 'Legen Sie den ersten Kunden oder die erste Anfrage an. Dann sehen Sie hier, wie das Geschäft läuft.',
      addCustomer: 'Kunden anlegen',
      addRequest: 'Anfrage anlegen',
      setUp: 'Team und Katalog einrichten',
    },
  },
});
