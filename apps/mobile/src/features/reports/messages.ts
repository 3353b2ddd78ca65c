import { defineMessages } from '@/i18n/messages';

export const t = defineMessages({
  reports: ['Monthly reports', 'Prestações de contas'],
  noReports: ['No report published yet', 'Nenhuma prestação de contas ainda'],
  noReportsText: [
    'When the manager closes a month, its accounts appear here.',
    'Quando o síndico fechar um mês, as contas aparecem aqui.',
  ],
  closeMonth: ['Close a month', 'Fechar um mês'],
  spentCaption: ['spent', 'em despesas'],
  publishedOn: ['Published {{day}}', 'Publicada em {{day}}'],
  report: ['Monthly report', 'Prestação de contas'],
  published: ['Published', 'Publicada'],
  preview: [
    'Not closed yet. These figures can still change.',
    'Mês ainda aberto. Estes valores podem mudar.',
  ],
  reopened: ['This month was reopened', 'Este mês foi reaberto'],
  sharePdf: ['Share PDF', 'Compartilhar PDF'],
  fileName: ['report-{{month}}.pdf', 'prestacao-de-contas-{{month}}.pdf'],
  byMonth: ['Expenses by month', 'Despesas por mês'],
  funds: ['Funds', 'Saldos'],
  budgetAndActual: ['Budget against actual', 'Orçado e realizado'],
  budgeted: ['Budget {{amount}}', 'Orçado {{amount}}'],
  notBudgeted: ['Not budgeted', 'Sem orçamento'],
  overdue: ['Overdue total', 'Inadimplência'],
  overdueText: ['Of the whole building', 'De todo o condomínio'],
  publish: ['Close and publish', 'Fechar e publicar'],
  publishTitle: ['Publish {{month}}?', 'Publicar {{month}}?'],
  publishText: [
    'Its {{amount}} in expenses will be locked, and every member will be notified.',
    'As despesas do mês, que somam {{amount}}, não poderão mais ser alteradas. Todos serão avisados.',
  ],
  note: ['Note to residents', 'Recado aos moradores'],
  confirmPublish: ['Publish report', 'Publicar prestação de contas'],
  reopen: ['Reopen month', 'Reabrir mês'],
  reopenText: [
    'The report is withdrawn until you publish it again. Every member is told the reason.',
    'A prestação de contas fica suspensa até nova publicação. Todos recebem o motivo.',
  ],
});
