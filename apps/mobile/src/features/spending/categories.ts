import { ExpenseCategory, Fund } from '@varanda/api';
import type { ColorName, IconName, Option, Tone } from '@varanda/ui';
import { defineMessages } from '@/i18n/messages';

export const getCategoryLabel = defineMessages({
  staff: ['Staff', 'Pessoal'],
  water: ['Water', 'Água'],
  energy: ['Energy', 'Energia'],
  gas: ['Gas', 'Gás'],
  elevators: ['Elevators', 'Elevadores'],
  maintenance: ['Maintenance', 'Manutenção'],
  cleaning: ['Cleaning', 'Limpeza'],
  security: ['Security', 'Segurança'],
  garden: ['Garden and pool', 'Jardim e piscina'],
  insurance: ['Insurance', 'Seguro'],
  administration: ['Administration', 'Administração'],
  taxes: ['Taxes and bank fees', 'Impostos e tarifas'],
  works: ['Building works', 'Obras'],
  other: ['Other', 'Outros'],
});

export const getFundLabel = defineMessages({
  ordinary: ['Ordinary fund', 'Conta ordinária'],
  reserve: ['Reserve fund', 'Fundo de reserva'],
});

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  staff: 'people',
  water: 'water',
  energy: 'flash',
  gas: 'flame',
  elevators: 'swap-vertical',
  maintenance: 'construct',
  cleaning: 'sparkles',
  security: 'videocam',
  garden: 'leaf',
  insurance: 'umbrella',
  administration: 'briefcase',
  taxes: 'document-text',
  works: 'hammer',
  other: 'ellipsis-horizontal',
};

export const CONSUMPTION_UNITS: Partial<Record<ExpenseCategory, string>> = {
  water: 'm³',
  gas: 'm³',
  energy: 'kWh',
};

export const CATEGORY_OPTIONS: Option<ExpenseCategory>[] = Object.values(ExpenseCategory).map(
  (value) => ({ value, label: getCategoryLabel(value), icon: CATEGORY_ICONS[value] }),
);

export const FUND_OPTIONS: Option<Fund>[] = Object.values(Fund).map((value) => ({
  value,
  label: getFundLabel(value),
}));

interface Series {
  label: string;
  color: ColorName;
  tone: Tone;
}

const OTHER_SERIES: Series = { label: getCategoryLabel('other'), color: 'chart4', tone: 'primary' };
const NAMED_SERIES: Record<string, Series> = {
  staff: { label: getCategoryLabel('staff'), color: 'chart1', tone: 'neutral' },
  water: { label: getCategoryLabel('water'), color: 'chart2', tone: 'info' },
  energy: { label: getCategoryLabel('energy'), color: 'chart3', tone: 'warning' },
};

/** The chart's series, from the bottom of a bar to its top. */
export const SERIES = [...Object.values(NAMED_SERIES), OTHER_SERIES];

/** Staff, water and energy have a colour each; the other categories share one. */
export function getSeries(category: string): Series {
  return NAMED_SERIES[category] ?? OTHER_SERIES;
}

/** The `icon` and `tone` props of a row or tile. */
export function getCategoryTile(category: ExpenseCategory) {
  return { icon: CATEGORY_ICONS[category], tone: getSeries(category).tone };
}
