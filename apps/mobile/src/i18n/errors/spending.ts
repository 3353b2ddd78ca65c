export const spendingErrors = {
  month_closed: [
    'That month’s report is published. Reopen the month to change it.',
    'A prestação de contas desse mês já foi publicada. Reabra o mês para alterá-lo.',
  ],
  expense_voided: ['This expense was voided.', 'Esta despesa foi anulada.'],
  draft_handled: [
    'This bill was already confirmed or skipped.',
    'Esta conta já foi confirmada ou pulada.',
  ],
  too_many_expense_questions: [
    'This expense has reached its limit of questions.',
    'Esta despesa atingiu o limite de perguntas.',
  ],
  expense_question_answered: [
    'This question was already answered.',
    'Esta pergunta já foi respondida.',
  ],
  opening_balance_locked: [
    'Starting balances can’t change while a report is published.',
    'Os saldos iniciais não podem mudar enquanto houver prestação de contas publicada.',
  ],
  import_expired: [
    'This preview expired. Choose the file again.',
    'A prévia expirou. Escolha o arquivo de novo.',
  ],
  statement_truncated: [
    'The statement is incomplete. Download it from the bank again.',
    'O extrato está incompleto. Baixe-o do banco novamente.',
  ],
  alert_resolved: ['This alert was already handled.', 'Este alerta já foi resolvido.'],
  contract_ended: ['This contract has ended.', 'Este contrato foi encerrado.'],
  tender_already_open: [
    'Bids are already being collected for this contract.',
    'Já existe uma cotação aberta para este contrato.',
  ],
  tender_closed: ['This comparison is already closed.', 'Esta cotação já foi encerrada.'],
  too_many_bids: ['A comparison holds up to 12 bids.', 'Uma cotação aceita até 12 propostas.'],
  idea_decided: ['This idea was already decided.', 'Esta ideia já foi decidida.'],
  initiative_ended: ['This is no longer being measured.', 'Esta medição já foi encerrada.'],
  month_not_ended: [
    'A month can be closed only after it ends.',
    'Um mês só pode ser fechado depois de terminar.',
  ],
  report_reopened: ['This month was already reopened.', 'Este mês já foi reaberto.'],
} as const;
