export const collectionsErrors = {
  unit_has_no_members: [
    'Nobody in this unit uses Varanda yet. Share its statement instead.',
    'Ninguém desta unidade usa o Varanda ainda. Compartilhe o extrato.',
  ],
  unit_reminded_today: [
    'This unit was already reminded today.',
    'Esta unidade já foi avisada hoje.',
  ],
  certificate_unavailable: [
    'A certificate is only for the owner of a unit with nothing overdue.',
    'A declaração é só para o proprietário de unidade sem débitos vencidos.',
  ],
} as const;
