from varanda.core.i18n import Text

LAUNCHED = Text("New group purchase", "Nova compra coletiva")
PROPOSAL_LAUNCHED = Text("The purchase you wanted is open", "A compra que você queria abriu")
OFFER_BODY = Text("{title} for {price}, until {deadline}.", "{title} por {price}, até {deadline}.")
MINIMUM_REACHED = Text("Minimum reached", "Mínimo atingido")
PRICE_DROPPED = Text("The price dropped", "O preço baixou")
LAST_DAY = Text("Last day to join", "Último dia para participar")
EXTENDED = Text("Deadline extended", "Prazo prorrogado")
EDITED = Text("Group purchase updated", "Compra coletiva atualizada")
SUCCEEDED = Text("The purchase is on", "A compra foi confirmada")
SUCCEEDED_BODY = Text(
    "{title} closed with {qty} items at {price}.", "{title} fechou com {qty} itens a {price}."
)
FAILED = Text("Minimum not reached", "Mínimo não atingido")
FAILED_BODY = Text(
    "{title} reached {qty} of {minimum}. Nobody will be charged.",
    "{title} chegou a {qty} de {minimum}. Ninguém será cobrado.",
)
CANCELLED = Text("Purchase cancelled", "Compra cancelada")
CANCELLED_BODY = Text.verbatim("{title}: {note}")
PAYMENT_REMINDER = Text("Your order is waiting for payment", "Seu pedido aguarda pagamento")
DROPPED = Text("Your order was removed", "Seu pedido foi retirado da compra")
DROPPED_BODY = Text(
    "{title} was not paid, so its charge was cancelled.",
    "{title} não foi pago, e a cobrança foi cancelada.",
)
SHORT_DELIVERY = Text("Your order came short", "Seu pedido veio incompleto")
SHORT_DELIVERY_BODY = Text(
    "{title}: {delivered} of {ordered} arrived. You pay only for what arrived.",
    "{title}: chegaram {delivered} de {ordered}. Você só paga pelo que chegou.",
)
PROPOSED = Text("New purchase idea", "Nova sugestão de compra")
QUESTION_ASKED = Text("Question about {title}", "Pergunta sobre {title}")
QUESTION_ANSWERED = Text("Answer about {title}", "Resposta sobre {title}")
JOINT_INVITED = Text("New joint purchase", "Nova compra conjunta")

AUDIT_OPENED = Text("Opened the purchase {title} at {price}", "Abriu a compra {title} a {price}")
AUDIT_EDITED = Text("Edited the purchase {title}", "Editou a compra {title}")
AUDIT_EXTENDED = Text("Extended {title} to {deadline}", "Prorrogou {title} até {deadline}")
AUDIT_CANCELLED = Text(
    "Cancelled the purchase {title}: {note}", "Cancelou a compra {title}: {note}"
)
AUDIT_DROPPED = Text(
    "Removed an unpaid order from {title}", "Retirou um pedido não pago de {title}"
)
AUDIT_DELIVERED = Text(
    "Recorded the delivery of {title}: {delivered} of {ordered}",
    "Registrou a entrega de {title}: {delivered} de {ordered}",
)
AUDIT_JOINT_COMMITTED = Text(
    "Committed the condo to {qty} × {title}", "Pediu {qty} × {title} pelo condomínio"
)
AUDIT_JOINT_WITHDRAWN = Text("Withdrew the condo from {title}", "Retirou o condomínio de {title}")
