export const companiesErrors = {
  invalid_tax_id: [
    "This CNPJ isn't valid. Check its 14 characters.",
    'Este CNPJ não é válido. Confira os 14 caracteres.',
  ],
  already_staff: [
    'This account already belongs to a company.',
    'Esta conta já faz parte de uma administradora.',
  ],
  company_owner_only: [
    "Only the company's owner can do this.",
    'Só o responsável pela administradora pode fazer isso.',
  ],
  company_owner: [
    "The owner can't leave the company.",
    'O responsável não pode sair da administradora.',
  ],
  company_not_empty: [
    "Unlink your company's condos and remove its staff first.",
    'Antes, desvincule os condomínios e remova a equipe da sua administradora.',
  ],
  condo_already_linked: [
    'This condo already has an administration company.',
    'Este condomínio já tem uma administradora.',
  ],
  condo_needs_manager: [
    'Make a member the manager before unlinking this condo.',
    'Defina um morador como síndico antes de desvincular este condomínio.',
  ],
} as const;
