import { defineMessages } from '@/i18n/messages';

export const t = defineMessages({
  title: ['Notifications', 'Notificações'],
  settings: ['Notification settings', 'Ajustes de notificações'],
  markAllRead: ['Mark all read', 'Marcar todas como lidas'],
  unread: ['Unread', 'Não lida'],
  empty: ['Nothing new', 'Nenhuma novidade'],
  emptyText: [
    'Notices, charges, packages and replies will show up here.',
    'Avisos, cobranças, encomendas e respostas aparecem aqui.',
  ],
  refusedTitle: ['Notifications are off', 'As notificações estão desativadas'],
  refusedText: [
    "This phone won't alert you to urgent notices or packages.",
    'Este celular não vai alertar sobre avisos urgentes nem encomendas.',
  ],
  turnOn: ['Turn on notifications', 'Ativar notificações'],
  settingsText: [
    'Choose what alerts your phone. Everything still reaches your inbox.',
    'Escolha o que gera alerta no celular. Tudo continua aparecendo no app.',
  ],
  alwaysOn: ['Always on', 'Sempre ativo'],
  urgent_notices: ['Urgent notices', 'Avisos urgentes'],
  notices: ['Notices', 'Avisos'],
  community: ['Comments and reports', 'Comentários e denúncias'],
  charges: ['Fees and payments', 'Cobranças e pagamentos'],
  spending: ['Spending and savings', 'Gastos e economia'],
  purchases: ['Group purchases', 'Compras coletivas'],
  packages: ['Packages', 'Encomendas'],
  bookings: ['Bookings', 'Reservas'],
  requests: ['Requests', 'Chamados'],
  quotes: ['Quotes', 'Orçamentos'],
  messages: ['Messages', 'Mensagens'],
  membership: ['Members and access', 'Membros e acesso'],
});
