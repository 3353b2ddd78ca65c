import type { AlertLine } from '@varanda/api';
import type { IconName } from '@varanda/ui';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import {
  CATEGORY_ICONS,
  CONSUMPTION_UNITS,
  getCategoryLabel,
} from '@/features/spending/categories';
import { formatDate, formatNumber, formatPercent, formatRoundMoney } from '@/i18n/format';
import { defineMessages } from '@/i18n/messages';

export const tAlert = defineMessages({
  contract_renewal: ['{{subject}} renews on {{day}}', '{{subject}} renova em {{day}}'],
  renewsIn_one: ['{{subject}} renews tomorrow', '{{subject}} renova amanhã'],
  renewsIn_other: ['{{subject}} renews in {{count}} days', '{{subject}} renova em {{count}} dias'],
  contract_renewalText: ['It costs {{observed}} a month.', 'Custa {{observed}} por mês.'],
  contract_renewalRule: [
    'Raised 60 days before a contract renews.',
    'Aparece 60 dias antes da renovação de um contrato.',
  ],
  duplicate_payment: [
    '{{subject}} may have been paid twice',
    '{{subject}}: possível pagamento em dobro',
  ],
  duplicate_paymentText: [
    'Two payments of {{reference}}, the second on {{day}}.',
    'Dois pagamentos de {{reference}}, o segundo em {{day}}.',
  ],
  duplicate_paymentRule: [
    'Raised when a supplier gets the same amount, R$200 or more, twice in 5 days.',
    'Aparece quando um fornecedor recebe o mesmo valor, de R$ 200 ou mais, duas vezes em 5 dias.',
  ],
  consumption_spike: ['{{category}} use jumped {{rise}}', '{{category}}: consumo subiu {{rise}}'],
  consumption_spikeText: [
    '{{observed}} in {{month}}, against a usual {{reference}}. Look for a leak or a fault.',
    '{{observed}} em {{month}}, contra os {{reference}} de costume. Pode ser vazamento ou defeito.',
  ],
  consumption_spikeRule: [
    'Raised when use is 25% above the median of the six months before, whatever the tariff.',
    'Aparece quando o consumo fica 25% acima da mediana dos seis meses anteriores, qualquer que seja a tarifa.',
  ],
  price_creep: ['{{subject}} keeps raising its price', '{{subject}} vem subindo o preço'],
  price_creepText: [
    'From {{reference}} in {{month}} to {{observed}}, up {{rise}}.',
    'De {{reference}} em {{month}} para {{observed}}, alta de {{rise}}.',
  ],
  price_creepRule: [
    'Raised when a monthly bill rises at least twice, by 8% in all, and never falls.',
    'Aparece quando uma conta mensal sobe ao menos duas vezes, somando 8%, sem nunca cair.',
  ],
  above_history: ['{{category}} is {{rise}} above usual', '{{category}}: {{rise}} acima do normal'],
  above_historyText: [
    '{{observed}} in {{month}}, against a usual {{reference}}.',
    '{{observed}} em {{month}}, contra os {{reference}} de costume.',
  ],
  above_historyRule: [
    'Raised at 25% above the median of the six months before, unless last year was similar. The thirteenth salary is allowed for.',
    'Aparece 25% acima da mediana dos seis meses anteriores, salvo se o ano passado foi parecido. O 13º salário é descontado.',
  ],
  over_budget: ['{{category}} is over budget', '{{category}}: acima do orçamento'],
  over_budgetText: [
    '{{observed}} this year, against {{reference}} planned by {{month}}.',
    '{{observed}} no ano, contra {{reference}} previstos até {{month}}.',
  ],
  over_budgetRule: [
    'Raised when the year so far is 10% above its part of the budget.',
    'Aparece quando o acumulado do ano passa em 10% o orçado para o período.',
  ],
  missing_receipt: ['Receipts are missing for {{month}}', 'Faltam comprovantes de {{month}}'],
  missing_receiptText: [
    '{{cost}} in expenses has no receipt.',
    '{{cost}} em despesas estão sem comprovante.',
  ],
  missing_receiptRule: [
    'Raised when an expense of R$500 or more has no receipt after 7 days.',
    'Aparece quando uma despesa de R$ 500 ou mais fica 7 dias sem comprovante.',
  ],

  alerts: ['Alerts', 'Alertas'],
  alert: ['Alert', 'Alerta'],
  open: ['Open', 'Abertos'],
  handled: ['Handled', 'Resolvidos'],
  acted: ['Acted on', 'Providência tomada'],
  dismissed: ['Dismissed', 'Descartado'],
  noAlerts: ['No alerts here', 'Nenhum alerta aqui'],
  noAlertsText: [
    'Every new expense is checked for waste and mistakes.',
    'Cada nova despesa é conferida em busca de desperdícios e erros.',
  ],
  amountInvolved: ['Amount involved', 'Valor envolvido'],
  ruleTitle: ['About this alert', 'Sobre este alerta'],
  perUnit: ['Per unit', 'Por unidade'],
  costPerUnit: ['{{amount}} per unit', '{{amount}} por unidade'],
  usual: ['Usual', 'Normal'],
  evidence: ['The expenses behind it', 'Despesas envolvidas'],
  review: ['Review', 'Conferir'],
  markActed: ['Say what was done', 'Informar providência'],
  dismiss: ['Dismiss', 'Descartar'],
});

/** Formats `observed`, `reference` and the values of `history`. */
export function formatAlertValue({ kind, category }: AlertLine, value: number): string {
  if (kind !== 'consumption_spike' || !category) return formatRoundMoney(value);
  return `${formatNumber(value)}\u00a0${CONSUMPTION_UNITS[category]}`;
}

export function describeAlert(alert: AlertLine): { title: string; text: string; icon: IconName } {
  const { kind, category, subject, day, observed, reference } = alert;
  const values = {
    subject,
    category: category ? getCategoryLabel(category) : '',
    day: formatDate(day, 'day'),
    month: formatDate(day, 'month'),
    observed: formatAlertValue(alert, observed),
    reference: formatAlertValue(alert, reference),
    cost: formatRoundMoney(alert.costCents),
    rise: formatPercent(observed / (reference || 1) - 1),
  };
  const daysLeft = differenceInCalendarDays(parseISO(day), new Date());
  const isCountdown = kind === 'contract_renewal' && daysLeft > 0;
  return {
    title: isCountdown ? tAlert('renewsIn', { subject, count: daysLeft }) : tAlert(kind, values),
    text: tAlert(`${kind}Text`, values),
    icon: category ? CATEGORY_ICONS[category] : 'receipt',
  };
}
