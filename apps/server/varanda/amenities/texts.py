from varanda.amenities.models import BookingEndReason
from varanda.core.i18n import Text

REQUESTED_TITLE = Text("Booking to approve", "Reserva para aprovar")
CONFIRMED_TITLE = Text("Booking confirmed", "Reserva confirmada")
REJECTED_TITLE = Text("Booking declined", "Reserva recusada")
CANCELLED_TITLE = Text("Booking cancelled", "Reserva cancelada")
REMINDER_TITLE = Text("Your booking starts soon", "Sua reserva começa em breve")
BOOKING_BODY = Text.verbatim("{amenity}, {start}.")
ENDED_BODY = Text.verbatim("{booking} {reason}")

END_REASONS = {
    BookingEndReason.BLOCKED: Text("Closed for maintenance.", "Fechado para manutenção."),
    BookingEndReason.ARCHIVED: Text("It no longer takes bookings.", "Não aceita mais reservas."),
    BookingEndReason.FULL: Text("The slot was taken.", "O horário foi ocupado."),
    BookingEndReason.EXPIRED: Text("It wasn't approved in time.", "Não foi aprovada a tempo."),
}

AUDIT_CREATED = Text("Added the amenity {name}", "Cadastrou o espaço {name}")
AUDIT_UPDATED = Text("Edited the amenity {name}", "Editou o espaço {name}")
AUDIT_ARCHIVED = Text("Archived the amenity {name}", "Arquivou o espaço {name}")
AUDIT_RESTORED = Text("Restored the amenity {name}", "Reativou o espaço {name}")
AUDIT_BLOCKED = Text(
    "Closed {name} from {start} to {end}: {reason}", "Bloqueou {name} de {start} a {end}: {reason}"
)
AUDIT_FEE_WAIVED = Text(
    "Cancelled a booking of {name} and its fee of {amount}",
    "Cancelou uma reserva de {name} e a taxa de {amount}",
)
