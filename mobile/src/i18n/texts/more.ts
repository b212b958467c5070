import { defineTexts } from '../defineTexts';

export const more = defineTexts({
  en: {
    unread: '{{unread}} new',
    Tasks: { title: 'Tasks', hint: 'Across all projects' },
    Quotes: { title: 'Quotes', hint: 'Drafts, sent and accepted' },
    Calculator: { title: 'Calculator', hint: 'System size, cost and payback' },
    RoofDesigner: { title: 'Roof designer', hint: 'Panels and sun in 3D' },
    Stock: { title: 'Stock', hint: 'What is on the shelf' },
    Ledger: { title: 'Ledger', hint: 'Income and expenses' },
    Reports: { title: 'Reports', hint: 'How the business is doing' },
    Notifications: { title: 'Notifications', hint: 'What needs your attention' },
    Admin: { title: 'Admin', hint: 'Team, company and catalogue' },
    Settings: { title: 'Settings', hint: 'Language, sync and account' },
  },
  de: {
    unread: '{{unread}} neu',
    Tasks: { title: 'Aufgaben', hint: 'Aus allen Projekten' },
    Quotes: { title: 'Angebote', hint: 'Vom Entwurf bis zur Zusage' },
    Calculator: { title: 'Rechner', hint: 'Größe, Kosten, Amortisation' },
    RoofDesigner: { title: 'Dachplaner', hint: 'Module und Sonne in 3D' },
    Stock: { title: 'Lager', hint: 'Was im Regal liegt' },
    Ledger: { title: 'Buchungen', hint: 'Einnahmen und Ausgaben' },
    Reports: { title: 'Berichte', hint: 'Wie das Geschäft läuft' },
    Notifications: { title: 'Mitteilungen', hint: 'Was Sie wissen sollten' },
    Admin: { title: 'Verwaltung', hint: 'Team, Firma und Katalog' },
    Settings: { title: 'Einstellungen', hint: 'Sprache, Abgleich, Konto' },
  },
});
