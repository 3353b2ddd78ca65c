from varanda.core.i18n import Text
from varanda.maintenance.models import RequestCategory, RequestStatus

FILED_TITLE = Text("New maintenance request", "Novo chamado")
COMMENT_TITLE = Text("New comment on a request", "Novo comentário no chamado")
ASSIGNMENT_TITLE = Text("Request assignee changed", "Responsável pelo chamado alterado")
STATUS_TITLES = {
    RequestStatus.OPEN: Text("Request reopened", "Chamado reaberto"),
    RequestStatus.IN_PROGRESS: Text("Request in progress", "Chamado em andamento"),
    RequestStatus.RESOLVED: Text("Request resolved", "Chamado resolvido"),
    RequestStatus.CLOSED: Text("Request closed", "Chamado encerrado"),
}
CATEGORY_NAMES = {
    RequestCategory.PLUMBING: Text("Plumbing", "Hidráulica"),
    RequestCategory.ELECTRICAL: Text("Electrical", "Elétrica"),
    RequestCategory.ELEVATOR: Text("Elevator", "Elevador"),
    RequestCategory.STRUCTURE: Text("Structure", "Estrutura"),
    RequestCategory.CLEANING: Text("Cleaning", "Limpeza"),
    RequestCategory.SECURITY: Text("Security", "Segurança"),
    RequestCategory.GARDEN: Text("Garden", "Jardim"),
    RequestCategory.OTHER: Text("Other", "Outro"),
}
