from varanda.core.i18n import Text
from varanda.identity.models import Role

ROLE_NAMES = {
    Role.MANAGER: Text("manager", "síndico"),
    Role.COMPANY_STAFF: Text("company staff", "administradora"),
    Role.RESIDENT: Text("resident", "morador"),
    Role.CONCIERGE: Text("concierge", "porteiro"),
}

JOIN_REQUESTED_TITLE = Text("Someone wants to join", "Novo pedido de entrada")
JOIN_REQUESTED_BODY = Text(
    "A request to join {condo} is waiting for your approval.",
    "Um pedido para entrar em {condo} aguarda sua aprovação.",
)
APPROVED_TITLE = Text("Welcome to {condo}", "Boas-vindas a {condo}")
APPROVED_BODY = Text("Your request was approved.", "Seu pedido foi aprovado.")
REJECTED_TITLE = Text("Request not approved", "Pedido não aprovado")
REJECTED_BODY = Text(
    "The manager of {condo} did not approve your request.",
    "O síndico de {condo} não aprovou seu pedido.",
)

AUDIT_APPROVED = Text("Approved a member", "Aprovou um membro")
AUDIT_REJECTED = Text("Rejected a request to join", "Recusou um pedido de entrada")
AUDIT_REMOVED = Text("Removed a member", "Removeu um membro")
AUDIT_LEFT = Text("Left the condo", "Saiu do condomínio")
AUDIT_ROLE_CHANGED = Text(
    "Changed a role from {old} to {new}", "Mudou a função de {old} para {new}"
)
AUDIT_HANDED_OVER = Text("Handed over to a new manager", "Passou o cargo de síndico")
