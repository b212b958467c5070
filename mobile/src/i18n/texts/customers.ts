import { defineTexts } from '../defineTexts';

export const customers = defineTexts({
  en: {
    add: 'Add customer',
    edit: 'Edit customer',
    search: 'Name, phone or address',
    type: 'Type',
    name: 'Name',
    phone: 'Phone',
    email: 'Email',
    address: 'Address',
    empty: {
      title: 'No customers yet',
      message: 'Everyone you talk to goes here, with their calls, quotes and projects.',
      addFirst: 'Add the first one under Customers.',
    },
    actions: { call: 'Call', write: 'Email', navigate: 'Directions', noApp: 'This device has no app for that.' },
  },
  de: {
    add: 'Kunde anlegen',
    edit: 'Kunde bearbeiten',
    search: 'Name, Telefon oder Adresse',
    type: 'Art',
    name: 'Name',
    phone: 'Telefon',
    email: 'E-Mail',
    address: 'Adresse',
    empty: {
      title: 'Noch keine Kunden',
      message: 'Hier stehen alle, mit denen Sie sprechen, samt Anrufen, Angeboten und Projekten.',
      addFirst: 'Legen Sie den ersten unter „Kunden“ an.',
    },
    actions: {
      call: 'Anrufen',
      write: 'E-Mail',
      navigate: 'Route',
      noApp: 'Auf diesem Gerät gibt es dafür keine App.',
    },
  },
});
