import { defineMessages } from '@/i18n/messages';

export const t = defineMessages({
  collectedIn: ['Collected in {{month}}', 'Recebido em {{month}}'],
  ofBilled: ['of {{amount}}', 'de {{amount}}'],
  nothingBilled: ['Nothing billed yet', 'Nada cobrado ainda'],
  overdue: ['Overdue', 'Em atraso'],
  balance: ['Balance', 'Saldo'],
  requests: ['Requests', 'Chamados'],
  openCount_one: ['{{count}} open', '{{count}} aberto'],
  openCount_other: ['{{count}} open', '{{count}} abertos'],
  needsAction: ['Needs your action', 'Precisa de você'],
  allDone: ['Nothing is waiting for you today.', 'Nenhuma pendência para hoje.'],
  setup: ['Set up your condo', 'Prepare seu condomínio'],
  setupProgress: ['{{done}} of {{total}} done', '{{done}} de {{total}} concluídos'],
  stepDone: ['Done', 'Feito'],
});

export const tTask = defineMessages({
  fee: ['Issue the next fee', 'Emitir a próxima taxa'],
  members_one: ['{{count}} member to approve', '{{count}} pedido de entrada'],
  members_other: ['{{count}} members to approve', '{{count}} pedidos de entrada'],
  bookings_one: ['{{count}} booking to approve', '{{count}} reserva para aprovar'],
  bookings_other: ['{{count}} bookings to approve', '{{count}} reservas para aprovar'],
  requests_one: ['{{count}} open request', '{{count}} chamado aberto'],
  requests_other: ['{{count}} open requests', '{{count}} chamados abertos'],
  reported_posts_one: ['{{count}} reported post', '{{count}} publicação denunciada'],
  reported_posts_other: ['{{count}} reported posts', '{{count}} publicações denunciadas'],
  questions_one: ['{{count}} question about an expense', '{{count}} pergunta sobre despesa'],
  questions_other: ['{{count}} questions about expenses', '{{count}} perguntas sobre despesas'],
  expense_drafts_one: [
    '{{count}} recurring expense to confirm',
    '{{count}} despesa fixa para confirmar',
  ],
  expense_drafts_other: [
    '{{count}} recurring expenses to confirm',
    '{{count}} despesas fixas para confirmar',
  ],
  report: ['Publish the report for {{month}}', 'Publicar as contas de {{month}}'],
  overdue_units_one: ['{{count}} overdue unit', '{{count}} unidade em atraso'],
  overdue_units_other: ['{{count}} overdue units', '{{count}} unidades em atraso'],
  alerts_one: ['{{count}} spending alert', '{{count}} alerta de gasto'],
  alerts_other: ['{{count}} spending alerts', '{{count}} alertas de gasto'],
});

export const tStep = defineMessages({
  residents: ['Invite the residents', 'Convide os moradores'],
  notice: ['Publish a welcome notice', 'Publique um aviso de boas-vindas'],
  fee: ['Issue the first fee', 'Emita a primeira taxa'],
  late_fees: ['Set the late fine and interest', 'Defina multa e juros'],
  expense: ['Record an expense', 'Lance uma despesa'],
  budget: ["Enter the year's budget", 'Informe a previsão orçamentária'],
  amenity: ['Add an amenity', 'Cadastre uma área comum'],
});
