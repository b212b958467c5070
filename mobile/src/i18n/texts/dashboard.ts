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
      message: 'Add your first customer or request to see your business at a glance.',
      notSynced: 'Your company’s records load as soon as there is a connection. You can start work meanwhile.',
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
      notSynced: 'Die Daten Ihrer Firma werden geladen, sobald eine Verbindung besteht. Sie können schon loslegen.',
      addCustomer: 'Kunden anlegen',
      addRequest: 'Anfrage anlegen',
      setUp: 'Team und Katalog einrichten',
    },
  },
});
