import { defineMessages } from '@/i18n/messages';

export const tBulk = defineMessages({
  startFrom: ['Start from', 'Base de cálculo'],
  source_last: ['Last fee', 'Última taxa'],
  source_budget: ['Budget', 'Orçamento'],
  budgetHint: [
    "A twelfth of the year's budget, plus the last reserve part. A condo with no budget keeps its last fee.",
    'Um doze avos do orçamento, mais o último fundo de reserva. Sem orçamento, vale a última taxa.',
  ],
  adjustment: ['Adjust by (%)', 'Reajuste (%)'],
  noAmount: ['Set its amount in the review', 'Informe o valor na revisão'],
  setAmount: [
    'Tap to set an amount, or it is left out',
    'Toque para informar o valor, ou ficará de fora',
  ],
  issuedCount_one: [
    '{{count}} condo already has this fee.',
    '{{count}} condomínio já emitiu esta taxa.',
  ],
  issuedCount_other: [
    '{{count}} condos already have this fee.',
    '{{count}} condomínios já emitiram esta taxa.',
  ],
  review_one: ['Review {{count}} condo', 'Revisar {{count}} condomínio'],
  review_other: ['Review {{count}} condos', 'Revisar {{count}} condomínios'],
  reviewTitle: ['Review charges', 'Revisar taxas'],
  condos: ['Condos', 'Condomínios'],
  reserve: ['Of which reserve fund', 'Fundo de reserva'],
  tapToAdjust: [
    'Tap a condo to change its amount or due date.',
    'Toque em um condomínio para mudar o valor ou o vencimento.',
  ],
  dueOn: ['Due {{date}}', 'Vence {{date}}'],
  perUnit: ['About {{amount}} a unit', 'Cerca de {{amount}} por unidade'],
  issue_one: ['Issue {{count}} charge', 'Emitir {{count}} cobrança'],
  issue_other: ['Issue {{count}} charges', 'Emitir {{count}} cobranças'],
  fees_done: ['Issued', 'Emitida'],
  fees_already_done: ['Already issued', 'Já emitida'],
  fees_finished: ['Charges issued', 'Taxas emitidas'],
  fees_retryText: [
    'Retrying is safe: no one is billed twice.',
    'Pode tentar de novo: ninguém é cobrado duas vezes.',
  ],

  publishedCount_one: [
    '{{count}} condo has already published this month.',
    '{{count}} condomínio já publicou este mês.',
  ],
  publishedCount_other: [
    '{{count}} condos have already published this month.',
    '{{count}} condomínios já publicaram este mês.',
  ],
  reportFigures: ['In {{income}} · out {{expenses}}', 'Entrou {{income}} · saiu {{expenses}}'],
  nothingRecorded: ['Nothing recorded in this month', 'Nada lançado neste mês'],
  publish_one: ['Publish {{count}} report', 'Publicar em {{count}} condomínio'],
  publish_other: ['Publish {{count}} reports', 'Publicar em {{count}} condomínios'],
  publishTitle: ['Close {{month}}?', 'Fechar {{month}}?'],
  publishText: [
    "Each condo's members are notified, and the month's books are locked.",
    'Os moradores de cada condomínio são avisados e os lançamentos do mês ficam bloqueados.',
  ],
  note: ['Note to residents (optional)', 'Observação aos moradores (opcional)'],
  confirmPublish: ['Close and publish', 'Fechar e publicar'],
  reports_done: ['Published', 'Publicada'],
  reports_already_done: ['Already published', 'Já publicada'],
  reports_finished: ['Reports published', 'Contas publicadas'],
  reports_retryText: [
    'Retrying is safe: nothing is published twice.',
    'Pode tentar de novo: nada é publicado duas vezes.',
  ],

  running: ['Keep the app open', 'Mantenha o aplicativo aberto'],
  progress: ['{{done}} of {{total}}', '{{done}} de {{total}}'],
  waiting: ['Waiting', 'Na fila'],
  failed: ['Failed', 'Falhou'],
  failedCount_one: ['{{count}} condo failed', '{{count}} condomínio falhou'],
  failedCount_other: ['{{count}} condos failed', '{{count}} condomínios falharam'],
});
