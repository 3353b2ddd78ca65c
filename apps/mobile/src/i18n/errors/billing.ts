export const billingErrors = {
  total_too_small: [
    'The total is too small to split across all the units.',
    'O total é baixo demais para ratear entre todas as unidades.',
  ],
  fee_already_issued: [
    "That month's fee was already issued. Cancel it first to issue it again.",
    'A taxa desse mês já foi emitida. Cancele-a antes de emitir de novo.',
  ],
  fee_run_has_settlements: [
    'Some of these charges were settled or renegotiated. Cancel the others one by one.',
    'Algumas cobranças foram quitadas ou renegociadas. Cancele as demais uma a uma.',
  ],
  charge_not_open: ['This charge is no longer open.', 'Esta cobrança não está mais em aberto.'],
  payments_not_configured: [
    "Online payment isn't set up. Ask your manager how to pay.",
    'O pagamento online não está configurado. Pergunte ao síndico como pagar.',
  ],
  gateway_unavailable: [
    "The payment service didn't answer. You were not charged.",
    'O serviço de pagamento não respondeu. Nada foi cobrado.',
  ],
} as const;
