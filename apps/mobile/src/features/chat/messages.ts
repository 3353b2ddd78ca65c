import { defineMessages } from '@/i18n/messages';

export const t = defineMessages({
  title: ['Messages', 'Mensagens'],
  newChat: ['New chat', 'Nova conversa'],
  findContact: ['Name or unit', 'Nome ou unidade'],
  noContacts: ['Nobody else has joined yet', 'Nenhum vizinho por aqui ainda'],
  noThreads: ['No messages yet', 'Nenhuma mensagem ainda'],
  noThreadsText: [
    'Your chats, and the chat of each quote, appear here.',
    'Suas conversas e a conversa de cada orçamento aparecem aqui.',
  ],
  quote: ['Quote: {{subject}}', 'Orçamento: {{subject}}'],
  ownText: ['You: {{text}}', 'Você: {{text}}'],
  emptyThread: ['Say hello', 'Diga um oi'],
  emptyThreadText: ['This chat is between the two of you.', 'Esta conversa é entre vocês dois.'],
  write: ['Message', 'Mensagem'],
  today: ['Today', 'Hoje'],
  yesterday: ['Yesterday', 'Ontem'],
  typing: ['{{name}} is typing…', '{{name}} está digitando…'],
  erased: ['Message deleted', 'Mensagem apagada'],
  sending: ['sending', 'enviando'],
  notSent: ['Not sent', 'Não enviada'],
  block: ['Block messages', 'Bloquear mensagens'],
  blockTitle: ['Block {{name}}?', 'Bloquear {{name}}?'],
  blockText: [
    'Neither of you can write here until you unblock.',
    'Nenhum dos dois poderá escrever aqui até você desbloquear.',
  ],
  unblock: ['Unblock', 'Desbloquear'],
  blocked: ['You blocked this person.', 'Você bloqueou esta pessoa.'],
});
