export const maintenanceErrors = {
  request_transition_invalid: [
    'The status of this request has just changed.',
    'A situação deste chamado acabou de mudar.',
  ],
  request_transition_forbidden: [
    "You can't make that change to this request.",
    'Você não pode fazer essa alteração neste chamado.',
  ],
  request_not_supportable: [
    'This request no longer takes "me too".',
    'Este chamado não aceita mais "eu também".',
  ],
  assignee_invalid: [
    "That person can't be assigned to this request.",
    'Essa pessoa não pode ser responsável por este chamado.',
  ],
} as const;
