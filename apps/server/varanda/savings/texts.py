from varanda.core.i18n import Text

RENEWAL_TITLE = Text("{title} renews on {day}", "{title} renova em {day}")
RENEWAL_BODY = Text(
    "It costs {amount} a month. This is the time to compare bids.",
    "Custa {amount} por mês. É a hora de fazer cotações.",
)
VOTE_TITLE = Text("Bids to compare: {title}", "Propostas para comparar: {title}")
VOTE_BODY = Text("See the prices and vote.", "Veja os preços e vote.")
AWARD_TITLE = Text("{title}: {supplier} was chosen", "{title}: {supplier} venceu a cotação")
IDEA_PROPOSED = Text("New saving idea", "Nova ideia de economia")
IDEA_ADOPTED = Text("Your idea was adopted", "Sua ideia foi adotada")
IDEA_DECLINED = Text("Your idea was answered", "Sua ideia foi respondida")

AUDIT_CONTRACT_SAVED = Text(
    "Saved a contract: {title} ({amount} a month)", "Salvou um contrato: {title} ({amount} por mês)"
)
AUDIT_CONTRACT_ENDED = Text("Ended a contract: {title}", "Encerrou um contrato: {title}")
AUDIT_BID_REMOVED = Text(
    "Removed the bid of {supplier} from {title}", "Removeu a proposta de {supplier} de {title}"
)
AUDIT_AWARDED = Text(
    "Awarded {title} to {supplier}: {note}", "Contratou {supplier} para {title}: {note}"
)
AUDIT_TENDER_CANCELLED = Text(
    "Cancelled the bid comparison {title}: {note}", "Cancelou a cotação {title}: {note}"
)
AUDIT_INITIATIVE_STARTED = Text(
    "Started measuring {title} against {amount} a month",
    "Começou a medir {title} contra {amount} por mês",
)
AUDIT_INITIATIVE_ENDED = Text("Stopped measuring {title}", "Encerrou a medição de {title}")
AUDIT_OPTED_IN = Text("Joined the cost comparison", "Aderiu à comparação de custos")
AUDIT_OPTED_OUT = Text("Left the cost comparison", "Saiu da comparação de custos")
