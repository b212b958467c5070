import { defineTexts } from '../defineTexts';

export const quotes = defineTexts({
  en: {
    add: 'New quote',
    expired: 'Expired',
    empty: {
      title: 'No quotes yet',
      message: 'Price the job and hand over a PDF, with or without a signal.',
      needsJob: 'A quote starts from a request or a project.',
    },
  },
  de: {
    add: 'Neues Angebot',
    expired: 'Abgelaufen',
    empty: {
      title: 'Noch keine Angebote',
      message: 'Kalkulieren Sie den Auftrag und übergeben Sie ein PDF, auch ohne Empfang.',
      needsJob: 'Ein Angebot entsteht aus einer Anfrage oder einem Projekt.',
    },
  },
});
