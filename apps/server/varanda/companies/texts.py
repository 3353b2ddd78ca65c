from varanda.core.i18n import Text

INVITATION_TITLE = Text("Join {company} on Varanda", "Entre na equipe de {company} no Varanda")
INVITATION_BODY = Text(
    "You will help to run the company's condos.",
    "Você vai ajudar a administrar os condomínios da empresa.",
)
INVITATION_MAIL = Text(
    "{name} invited you to the staff of {company}.\n\n"
    "To accept, sign in to the Varanda app with this address "
    "and choose the administration company profile.",
    "{name} convidou você para a equipe de {company}.\n\n"
    "Para aceitar, entre no aplicativo Varanda com este e-mail "
    "e escolha o perfil de administradora.",
)
REQUESTED_TITLE = Text("{company} asks to run {condo}", "{company} pede para administrar {condo}")
REQUESTED_BODY = Text("It gets access only if you agree.", "Ela só terá acesso se você autorizar.")
LINKED_TITLE = Text("{condo} accepted the link", "{condo} aceitou o vínculo")
LINKED_BODY = Text("It is now on your dashboard.", "Ele já está no seu painel.")
DECLINED_TITLE = Text("{condo} declined the link", "{condo} recusou o vínculo")
DECLINED_BODY = Text(
    "Talk to its manager before asking again.", "Fale com o síndico antes de pedir de novo."
)
UNLINKED_TITLE = Text("{company} no longer runs {condo}", "{company} não administra mais {condo}")
UNLINKED_BODY = Text("The condo keeps all its data.", "O condomínio mantém todos os seus dados.")

AUDIT_LINKED = Text("Linked the condo to {company}", "Vinculou o condomínio a {company}")
AUDIT_UNLINKED = Text("Unlinked the condo from {company}", "Desvinculou o condomínio de {company}")
