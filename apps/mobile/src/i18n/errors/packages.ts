export const packagesErrors = {
  package_already_collected: [
    'This package was already collected.',
    'Esta encomenda já foi retirada.',
  ],
  pickup_code_unknown: [
    'No package has this code. Check it and try again.',
    'Nenhuma encomenda tem este código. Confira e tente de novo.',
  ],
  pickup_code_other_condo: [
    'This code is for a package in another condo.',
    'Este código é de uma encomenda de outro condomínio.',
  ],
  package_is_order: [
    "A group purchase order can't be removed.",
    'Um pedido de compra coletiva não pode ser removido.',
  ],
} as const;
