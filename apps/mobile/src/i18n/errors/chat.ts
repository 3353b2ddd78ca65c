export const chatErrors = {
  thread_closed: [
    'This chat no longer takes messages.',
    'Esta conversa não aceita mais mensagens.',
  ],
  thread_not_direct: [
    'To end this chat, decline the quote.',
    'Para encerrar esta conversa, recuse o orçamento.',
  ],
} as const;
