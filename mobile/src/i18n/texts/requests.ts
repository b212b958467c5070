import { defineTexts } from '../defineTexts';

export const requests = defineTexts({
  en: {
    convert: {
      title: 'Convert to project',
      explanation: 'The request becomes “{{won}}”, and the new project takes over:',
      customer: 'Customer: {{name}}',
      site: 'Site: {{address}}',
      tasks: 'Add the standard tasks',
      tasksHint: 'From the site survey to the handover. You can change them later.',
      confirm: 'Create project',
      done: 'Project created',
    },
  },
  de: {
    convert: {
      title: 'In Projekt umwandeln',
      explanation: 'Die Anfrage erhält den Status „{{won}}“, und das neue Projekt übernimmt:',
      customer: 'Kunde: {{name}}',
      site: 'Standort: {{address}}',
      tasks: 'Standardaufgaben anlegen',
      tasksHint: 'Vom Aufmaß bis zur Übergabe. Sie können sie später ändern.',
      confirm: 'Projekt anlegen',
      done: 'Projekt angelegt',
    },
  },
});
