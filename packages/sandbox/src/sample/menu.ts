export type Craft = 'hair' | 'color' | 'skin' | 'nails' | 'massage';

export interface MenuService {
  name: string;
  price: number;
  minutes: number;
  /** Who performs it. Without one it is only a follow-on or a chair-side upgrade. */
  crafts?: Craft[];
  followOn?: { name: string; gapMinutes: number };
}

const FINISH = 'Color finish and blow-dry';

/** A follow-on stands before the services that name it. */
export const services: MenuService[] = [
  { name: FINISH, price: 4500, minutes: 30 },
  { name: 'Cut and style', price: 7800, minutes: 60, crafts: ['hair', 'color'] },
  { name: 'Short cut', price: 4800, minutes: 30, crafts: ['hair'] },
  { name: 'Blowout', price: 5500, minutes: 45, crafts: ['hair'] },
  { name: 'Curly cut', price: 9500, minutes: 75, crafts: ['hair'] },
  {
    name: 'Root color',
    price: 9200,
    minutes: 45,
    crafts: ['color'],
    followOn: { name: FINISH, gapMinutes: 30 },
  },
  {
    name: 'Balayage',
    price: 18500,
    minutes: 90,
    crafts: ['color'],
    followOn: { name: FINISH, gapMinutes: 35 },
  },
  { name: 'Gloss and tone', price: 6500, minutes: 45, crafts: ['color'] },
  { name: 'Bond repair treatment', price: 3500, minutes: 15 },
  { name: 'Scalp massage', price: 2000, minutes: 15 },
  { name: 'Signature facial', price: 12000, minutes: 60, crafts: ['skin'] },
  { name: 'Chemical peel', price: 15000, minutes: 45, crafts: ['skin'] },
  { name: 'Microneedling', price: 24000, minutes: 75, crafts: ['skin'] },
  { name: 'Brow shape and tint', price: 4200, minutes: 30, crafts: ['skin'] },
  { name: 'LED light therapy', price: 3000, minutes: 15 },
  { name: 'Gel manicure', price: 5200, minutes: 45, crafts: ['nails'] },
  { name: 'Spa pedicure', price: 6800, minutes: 60, crafts: ['nails'] },
  { name: 'Paraffin dip', price: 1500, minutes: 15 },
  { name: 'Swedish massage', price: 11000, minutes: 60, crafts: ['massage'] },
  { name: 'Deep tissue massage', price: 15500, minutes: 90, crafts: ['massage'] },
  { name: 'Hot stones', price: 2500, minutes: 15 },
];

export const products: Record<string, number> = {
  'Hydrating shampoo': 2800,
  'Hydrating conditioner': 3000,
  'Silver toning shampoo': 3200,
  'Argan hair oil': 3600,
  'Curl cream': 2600,
  'Dry texture spray': 2400,
  'Vitamin C serum': 6400,
  'Mineral sunscreen SPF 50': 3800,
  'Gentle cleanser': 2900,
  'Cuticle oil': 1400,
  'Shea hand cream': 1800,
  'Lavender bath soak': 2200,
};

export const memberships = [
  { name: 'Blowout club, 3 months', price: 27000, termMonths: 3 },
  { name: 'Glow membership, 12 months', price: 108000, termMonths: 12 },
];

/** What each craft tends to add at the chair. */
export const upgrades: Record<Craft, string[]> = {
  hair: ['Scalp massage', 'Hydrating shampoo', 'Curl cream', 'Dry texture spray', 'Argan hair oil'],
  color: [
    'Bond repair treatment',
    'Silver toning shampoo',
    'Hydrating conditioner',
    'Argan hair oil',
  ],
  skin: ['LED light therapy', 'Vitamin C serum', 'Mineral sunscreen SPF 50', 'Gentle cleanser'],
  nails: ['Paraffin dip', 'Cuticle oil', 'Shea hand cream'],
  massage: ['Hot stones', 'Lavender bath soak'],
};
