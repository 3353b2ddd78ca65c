export const condoErrors = {
  membership_pending: ['Awaiting approval', 'Aguardando aprovação'],
  invite_not_found: [
    'No condo has that code. Ask your manager for the current one.',
    'Nenhum condomínio tem esse código. Peça o código atual ao síndico.',
  ],
  already_member: [
    'You have already asked to join this unit.',
    'Você já pediu para entrar nesta unidade.',
  ],
  membership_changed: [
    'Someone else has just changed this member.',
    'Outra pessoa acabou de alterar este membro.',
  ],
  last_manager: [
    'A condo needs a manager. Make someone else manager first.',
    'O condomínio precisa de um síndico. Nomeie outra pessoa antes.',
  ],
  company_membership: [
    'Company staff leave only when the company is unlinked.',
    'A equipe da administradora só sai quando ela é desvinculada.',
  ],
  resident_needs_unit: [
    'This person has no unit, so they cannot be a resident.',
    'Esta pessoa não tem unidade, então não pode ser moradora.',
  ],
  units_invalid: [
    'Some units repeat, or the fractions do not add up to 100%.',
    'Há unidades repetidas, ou as frações não somam 100%.',
  ],
  unit_in_use: [
    "A unit with members or charges can't be removed.",
    'Uma unidade com moradores ou cobranças não pode ser removida.',
  ],
} as const;
