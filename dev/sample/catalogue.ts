import type { StockItem } from '@sunrafter/shared/entities/stockItem';

type Entry = Pick<StockItem, 'sku' | 'name' | 'kind' | 'unit' | 'unitCost' | 'unitPrice'> & Partial<StockItem>;

const item = (
  sku: string,
  name: string,
  kind: StockItem['kind'],
  [unitCost, unitPrice]: [number, number],
  rest: Partial<StockItem>,
): Entry => ({ sku, name, kind, unit: 'pcs', unitCost, unitPrice, ...rest });

/** The brands are made up. */
export const catalogue = {
  panel: item('PV-440', 'Helvane Noir 440 W', 'panel', [92, 168], {
    minQty: 40,
    specs: { wattPeak: 440, widthMm: 1134, heightMm: 1762, efficiency: 22 },
  }),
  largePanel: item('PV-500', 'Helvane Field 500 W', 'panel', [98, 172], {
    minQty: 40,
    specs: { wattPeak: 500, widthMm: 1134, heightMm: 1961, efficiency: 22.5 },
  }),
  oldPanel: item('PV-375', 'Helvane Classic 375 W', 'panel', [81, 149], {
    archived: true,
    specs: { wattPeak: 375, widthMm: 1038, heightMm: 1755, efficiency: 20.6 },
  }),
  smallInverter: item('INV-06', 'Ondrel Hybrid 6 kW', 'inverter', [940, 1490], {
    minQty: 2,
    specs: { acKw: 6, efficiency: 97.6 },
  }),
  inverter: item('INV-10', 'Ondrel Hybrid 10 kW', 'inverter', [1260, 1980], {
    minQty: 3,
    specs: { acKw: 10, efficiency: 98 },
  }),
  largeInverter: item('INV-25', 'Ondrel Trio 25 kW', 'inverter', [1890, 2940], {
    minQty: 1,
    specs: { acKw: 25, efficiency: 98.4 },
  }),
  battery: item('BAT-10', 'Kelvara Home 10 kWh', 'battery', [3150, 4890], { minQty: 2, specs: { capacityKwh: 10.2 } }),
  rail: item('MNT-RL', 'Mounting rail, 2.4 m', 'mounting', [14.2, 26.5], { minQty: 60 }),
  hook: item('MNT-HK', 'Roof hook, stainless', 'mounting', [5.4, 10.9], { minQty: 120 }),
  cable: item('CBL-6', 'Solar cable, 6 mm²', 'cable', [0.78, 1.65], { unit: 'm', minQty: 300 }),
  wallbox: item('EV-11', 'Kelvara wallbox 11 kW', 'other', [520, 890], { minQty: 1 }),
  labour: item('SRV-LAB', 'Installation labour', 'other', [41, 68], { unit: 'h', stocked: false }),
  scaffolding: item('SRV-SCF', 'Scaffolding and fall protection', 'other', [640, 950], { unit: 'job', stocked: false }),
  gridConnection: item('SRV-GRD', 'Grid application and commissioning', 'other', [180, 460], {
    unit: 'job',
    stocked: false,
  }),
};

export type ItemName = keyof typeof catalogue;
export const itemNames = Object.keys(catalogue) as ItemName[];

export interface System {
  panel: ItemName;
  inverter: ItemName;
  parts: [ItemName, number][];
}

/** What a roof with this many panels takes. */
export function systemFor(panels: number, hasBattery: boolean): System {
  const panel = panels > 32 ? 'largePanel' : 'panel';
  const inverter = panels > 32 ? 'largeInverter' : panels > 16 ? 'inverter' : 'smallInverter';
  const parts: System['parts'] = [
    [panel, panels],
    [inverter, Math.ceil(panels / 60)],
    ['battery', Number(hasBattery)],
    ['rail', panels],
    ['hook', panels * 2],
    ['cable', 40 + panels * 3],
    ['labour', 12 + Math.round(panels * 1.25)],
    ['scaffolding', 1],
    ['gridConnection', 1],
  ];
  return { panel, inverter, parts: parts.filter(([, qty]) => qty) };
}

export type ItemIds = Record<ItemName, string>;

export const quoteLines = ({ parts }: System, ids: ItemIds) =>
  parts.map(([name, qty]) => ({
    itemId: ids[name],
    label: catalogue[name].name,
    qty,
    unitPrice: catalogue[name].unitPrice,
  }));

/** The net price, in whole euros. */
export const priceOf = ({ parts }: System): number =>
  Math.round(parts.reduce((sum, [name, qty]) => sum + catalogue[name].unitPrice * qty, 0));

/** Calculator inputs that come out at this system's size. */
export function calculatorInputs(system: System, ids: ItemIds) {
  const specificYield = 1080;
  const kwp = (system.parts[0]![1] * catalogue[system.panel].specs!.wattPeak!) / 1000;
  const hardware = priceOf({ ...system, parts: system.parts.filter(([name]) => catalogue[name].stocked !== false) });
  return {
    monthlyKwh: Math.floor((kwp * specificYield) / 120) * 10,
    specificYield,
    panelId: ids[system.panel],
    inverterId: ids[system.inverter],
    tariff: 0.36,
    exportPrice: 0.08,
    selfUsePct: system.parts.some(([name]) => name === 'battery') ? 65 : 40,
    annualTariffRise: 2.5,
    degradation: 0.4,
    costItems: [
      { label: 'Hardware', amount: hardware },
      { label: 'Installation', amount: priceOf(system) - hardware },
    ],
  };
}
