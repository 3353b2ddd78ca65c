export const providersErrors = {
  provider_unlisted: [
    'One of these providers has left the directory.',
    'Um destes prestadores não está mais disponível.',
  ],
  quote_to_self: [
    "You can't ask yourself for a quote.",
    'Você não pode pedir orçamento a si mesmo.',
  ],
  quote_action_forbidden: ['Only the other side can do that.', 'Só a outra parte pode fazer isso.'],
  quote_status_changed: ['This quote has just changed.', 'Este orçamento acabou de mudar.'],
  quote_price_changed: [
    'The price has changed. Check it before you accept.',
    'O valor mudou. Confira antes de aceitar.',
  ],
  quote_already_rated: ['You have already rated this job.', 'Você já avaliou este serviço.'],
} as const;
