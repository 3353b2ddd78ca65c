export const purchasesErrors = {
  purchase_closed: ['This purchase has closed.', 'Esta compra já foi encerrada.'],
  purchase_status_changed: [
    'This purchase has moved on, so that is no longer possible.',
    'Esta compra mudou de etapa, e isso não é mais possível.',
  ],
  purchase_deadline_invalid: [
    'Choose a deadline in the future, within a year.',
    'Escolha um prazo no futuro, de até um ano.',
  ],
  purchase_deadline_earlier: [
    'The deadline can only move to a later time.',
    'O prazo só pode ser prorrogado.',
  ],
  purchase_price_raised: [
    "Neighbors have already committed, so prices can't go up.",
    'Já há pedidos, então os preços não podem subir.',
  ],
  purchase_cap_below_commitments: [
    "A limit can't be lower than what is already committed.",
    'O limite não pode ser menor do que já foi pedido.',
  ],
  purchase_needs_unit: [
    'Only members with a unit can join a purchase.',
    'Só quem tem uma unidade pode participar da compra.',
  ],
  purchase_person_cap: [
    'That is more than the limit per person.',
    'Isso passa do limite por pessoa.',
  ],
  purchase_sold_out: [
    "There aren't that many left. Someone just took them.",
    'Não há mais essa quantidade. Alguém acabou de pedir.',
  ],
  purchase_reminded_recently: [
    'A reminder went out in the last 12 hours.',
    'Um lembrete já foi enviado nas últimas 12 horas.',
  ],
  purchase_order_inactive: [
    'One of these orders was cancelled. Open the delivery again.',
    'Um destes pedidos foi cancelado. Abra a entrega de novo.',
  ],
  purchase_over_delivery: [
    "You can't receive more than was ordered.",
    'Não é possível receber mais do que foi pedido.',
  ],
  proposal_launched: ['This idea is already a purchase.', 'Esta sugestão já virou uma compra.'],
  joint_code_unknown: [
    'No joint purchase has this code. Check it and try again.',
    'Nenhuma compra conjunta tem este código. Confira e tente de novo.',
  ],
  joint_organizer_only: [
    'Only the condo that opened this purchase can do that.',
    'Só o condomínio que abriu a compra pode fazer isso.',
  ],
  joint_order_too_large: ['That order is too large.', 'Esse pedido é grande demais.'],
  joint_nothing_to_receive: [
    'This condo has no delivery left to record.',
    'Este condomínio não tem entrega a registrar.',
  ],
  joint_partly_delivered: [
    "A condo has already received its order, so this can't be cancelled.",
    'Um condomínio já recebeu o pedido, então não é possível cancelar.',
  ],
} as const;
