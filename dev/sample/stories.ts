import type { ProjectStage } from '@sunrafter/shared/entities/project';
import type { Request, RequestStatus } from '@sunrafter/shared/entities/request';
import type { Colleague } from './timeline';

/** One made-up customer and how far their job has come. */
export interface Story {
  name: string;
  isBusiness?: true;
  address: string;
  position: [lat: number, lng: number];
  tags: string[];
  /** How many days ago they got in touch. */
  age: number;
  source: Request['source'];
  wish: string;
  /** `null` while nobody has taken the request on. */
  seller: Colleague | null;
  reached: Exclude<RequestStatus, 'won'> | ProjectStage;
  panels: number;
  /** The booked visit or call-back, as days from today and the hour. */
  next?: [days: number, hour: number];
}

// prettier-ignore
export const stories: Story[] = [
  { name: 'Ingrid Albrecht', address: 'Rebhalde 14, 79249 Merzhausen', position: [47.9652, 7.8281], tags: ['Battery'], age: 385, source: 'referral', seller: 'deniz', reached: 'done', panels: 22, wish: 'South roof, re-tiled two years ago. Wants to be as independent as possible.' },
  { name: 'Schreinerei Hug & Söhne', isBusiness: true, address: 'Sägematte 3, 79199 Kirchzarten', position: [47.9668, 7.9502], tags: ['Commercial'], age: 352, source: 'phone', seller: 'mara', reached: 'done', panels: 72, wish: 'Workshop roof. The machines run from 7 to 16, so most of the yield is used on site.' },
  { name: 'Søren Lindqvist', address: 'Amselgrund 8, 79194 Gundelfingen', position: [48.0431, 7.8672], tags: ['Battery', 'Heat pump'], age: 318, source: 'web', seller: 'lea', reached: 'done', panels: 26, wish: 'A heat pump goes in this autumn. Size the system for it.' },
  { name: 'Weingut Kiefernbuck', isBusiness: true, address: 'Lössgasse 21, 79241 Ihringen', position: [48.0447, 7.6478], tags: ['Farm', 'Commercial'], age: 286, source: 'referral', seller: 'deniz', reached: 'done', panels: 96, wish: 'Cooling for the cellar is the main load. The press house roof faces south-west.' },
  { name: 'Álvaro Ferreira', address: 'Im Hirschgarten 5, 79111 Freiburg', position: [47.9801, 7.7968], tags: ['Battery', 'Wallbox'], age: 251, source: 'web', seller: 'lea', reached: 'done', panels: 24, wish: 'Electric car on order. Would like to charge from the roof.' },
  { name: 'Gasthof Zum Tannenhorn', isBusiness: true, address: 'Talweg 40, 79254 Oberried', position: [47.9318, 7.9521], tags: ['Commercial', 'Battery'], age: 220, source: 'walkin', seller: 'mara', reached: 'done', panels: 54, wish: 'Kitchen and cold room. No work on the roof at weekends.' },
  { name: 'Hannelore Röder', address: 'Kastanienstieg 2, 79117 Freiburg', position: [47.9809, 7.8984], tags: ['Battery'], age: 187, source: 'referral', seller: 'deniz', reached: 'done', panels: 20, wish: 'Neighbour of the Albrechts’ daughter. All-black panels only.' },
  { name: 'Obsthof Wendelin', isBusiness: true, address: 'Kirschmatten 1, 79227 Schallstadt', position: [47.9574, 7.7503], tags: ['Farm'], age: 156, source: 'phone', seller: 'deniz', reached: 'done', panels: 84, wish: 'Packing hall with a sheet-metal roof. Cold store runs all summer.' },
  { name: 'Familie Nguyen', address: 'Lerchenbühl 17, 79211 Denzlingen', position: [48.0688, 7.8843], tags: ['Battery', 'Heat pump'], age: 124, source: 'web', seller: 'lea', reached: 'done', panels: 28, wish: 'New build, cable duct already laid to the utility room.' },
  { name: 'Bernd Oswald', address: 'Mühlbachring 9, 79224 Umkirch', position: [48.0322, 7.7641], tags: [], age: 105, source: 'phone', seller: 'lea', reached: 'cancelled', panels: 14, wish: 'Small system for the garage and the south side of the house.' },
  { name: 'Autohaus Rehberger', isBusiness: true, address: 'Am Gewerbering 12, 79189 Bad Krozingen', position: [47.9189, 7.6994], tags: ['Commercial', 'Wallbox'], age: 92, source: 'referral', seller: 'mara', reached: 'done', panels: 108, wish: 'Showroom roof, with four charge points to follow next year.' },
  { name: 'Chloé Marchand', address: 'Sonnhalde 31, 79108 Freiburg', position: [48.0244, 7.8631], tags: ['Battery'], age: 76, source: 'web', seller: 'deniz', reached: 'commissioning', panels: 20, wish: 'Works from home. Asked about backup power.' },
  { name: 'Hofgut Steinmatten', isBusiness: true, address: 'Steinmatten 2, 79252 Stegen', position: [47.9834, 7.9637], tags: ['Farm', 'Battery'], age: 66, source: 'referral', seller: 'deniz', reached: 'installation', panels: 64, wish: 'Dairy barn with milking robots. No mobile signal in the yard.' },
  { name: 'İsmail Işık', address: 'Weidenmatte 6, 79232 March', position: [48.0571, 7.7789], tags: ['Wallbox'], age: 61, source: 'walkin', seller: 'lea', reached: 'installation', panels: 18, wish: 'Semi-detached house. The meter cabinet is from 1984.' },
  { name: 'Gudrun Faller', address: 'Eichbergweg 23, 79183 Waldkirch', position: [48.0932, 7.9608], tags: [], age: 55, source: 'phone', seller: 'deniz', reached: 'lost', panels: 12, wish: 'Comparing three offers. Price matters most.' },
  { name: 'Bäckerei Morgenrot', isBusiness: true, address: 'Brunnengasse 7, 79219 Staufen', position: [47.8817, 7.7312], tags: ['Commercial', 'Listed building'], age: 47, source: 'referral', seller: 'mara', reached: 'permits', panels: 40, wish: 'Only the rear roof may be used; the heritage office has to agree.' },
  { name: 'Łukasz Zieliński', address: 'Tunibergblick 11, 79112 Freiburg', position: [48.0012, 7.7169], tags: ['Battery', 'Heat pump'], age: 33, source: 'web', seller: 'deniz', reached: 'design', panels: 24, wish: 'Gable roof with one dormer. Battery in the cellar.' },
  { name: 'Kita Wirbelwind e. V.', isBusiness: true, address: 'Schulacker 4, 79280 Au', position: [47.9528, 7.8297], tags: ['Commercial'], age: 22, source: 'other', seller: 'lea', reached: 'planning', panels: 30, wish: 'Work only during the holidays. Would like a display in the hall.' },
  { name: 'Katharina Weiß', address: 'Birkenrain 19, 79271 St. Peter', position: [48.0163, 8.0341], tags: ['Battery', 'Wallbox'], age: 17, source: 'referral', seller: 'deniz', reached: 'quoted', panels: 24, next: [0, 16.5], wish: 'Steep south roof with heavy snow in winter. Wants the payback in writing.' },
  { name: 'Praxis Dr. Okafor', isBusiness: true, address: 'Lindenplatz 3, 79312 Emmendingen', position: [48.1207, 7.8498], tags: ['Commercial'], age: 14, source: 'web', seller: 'lea', reached: 'quoted', panels: 32, next: [3, 11], wish: 'Dental practice; the landlord has agreed in writing.' },
  { name: 'Reiterhof Dobelmatte', isBusiness: true, address: 'Dobelmatte 1, 79256 Buchenbach', position: [47.9612, 8.0094], tags: ['Farm'], age: 9, source: 'phone', seller: 'mara', reached: 'site_visit', panels: 60, next: [0, 14], wish: 'Riding hall, about 40 by 20 metres. Check the load on the trusses.' },
  { name: 'Matteo Bianchi', address: 'Rosenhag 27, 79238 Ehrenkirchen', position: [47.9151, 7.7496], tags: ['Heat pump'], age: 7, source: 'web', seller: 'deniz', reached: 'site_visit', panels: 16, next: [0, 10.5], wish: 'A walnut tree shades the west side in the afternoon.' },
  { name: 'Ursula Dörflinger', address: 'Am Schlossbuck 10, 79268 Bötzingen', position: [48.0759, 7.7204], tags: [], age: 5, source: 'referral', seller: 'mara', reached: 'contacted', panels: 14, next: [0, 17], wish: 'Call after five. Her son will join the visit.' },
  { name: 'Radwerk Breisgau', isBusiness: true, address: 'Speichenweg 15, 79115 Freiburg', position: [47.9893, 7.8215], tags: ['Commercial'], age: 4, source: 'walkin', seller: 'lea', reached: 'contacted', panels: 36, next: [2, 9], wish: 'Flat roof with gravel. Charges about thirty e-bikes a day.' },
  { name: 'Peter Schätzle', address: 'Hasenbuck 12, 79286 Glottertal', position: [48.0487, 7.9461], tags: [], age: 2, source: 'web', seller: null, reached: 'new', panels: 18, wish: 'Uses about 5,200 kWh a year. Asks whether a slate roof is a problem.' },
  { name: 'Yasmin Haddad', address: 'Mooswaldbogen 44, 79110 Freiburg', position: [48.0141, 7.8102], tags: ['Battery'], age: 0, source: 'phone', seller: 'deniz', reached: 'new', panels: 16, next: [1, 9.5], wish: 'End-of-terrace house, moving in next month.' },
];
