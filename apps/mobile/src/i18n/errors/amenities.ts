export const amenitiesErrors = {
  slot_taken: ['Slot just taken', 'O horário acabou de ser reservado'],
  slot_blocked: [
    'That time is closed for maintenance.',
    'Esse horário está bloqueado para manutenção.',
  ],
  slot_past: ['That time has already started.', 'Esse horário já começou.'],
  slot_too_far: ["That day isn't open for bookings yet.", 'Esse dia ainda não aceita reservas.'],
  slot_invalid: [
    'The opening hours have changed. Pick another time.',
    'O horário de funcionamento mudou. Escolha outro horário.',
  ],
  amenity_archived: [
    'This amenity no longer takes bookings.',
    'Este espaço não aceita mais reservas.',
  ],
  too_many_amenities: [
    'A condo can have up to 200 amenities.',
    'Um condomínio pode ter até 200 espaços.',
  ],
  block_in_past: ['That period is already over.', 'Esse período já terminou.'],
  booking_fee_changed: [
    'The fee has changed. Check it and confirm again.',
    'A taxa mudou. Confira o valor e confirme de novo.',
  ],
  booking_needs_unit: [
    'The fee is charged to a unit, so only residents can book this space.',
    'A taxa é cobrada da unidade, por isso só moradores podem reservar este espaço.',
  ],
  booking_not_pending: [
    'This booking is no longer waiting for approval.',
    'Esta reserva não aguarda mais aprovação.',
  ],
  booking_not_cancellable: [
    'This booking can no longer be cancelled.',
    'Esta reserva não pode mais ser cancelada.',
  ],
  free_cancellation_ended: [
    'Free cancellation has just ended. Nothing was cancelled.',
    'O prazo de cancelamento grátis acabou de terminar. Nada foi cancelado.',
  ],
} as const;
