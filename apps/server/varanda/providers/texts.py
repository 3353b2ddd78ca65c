from varanda.core.i18n import Text
from varanda.providers.models import ListingStatus, ProviderCategory, QuoteStatus

STATUS_TITLES = {
    QuoteStatus.REQUESTED: Text("New quote request", "Novo pedido de orçamento"),
    QuoteStatus.OFFERED: Text("Price offered: {price}", "Orçamento recebido: {price}"),
    QuoteStatus.ACCEPTED: Text("Quote accepted: {price}", "Orçamento aceito: {price}"),
    QuoteStatus.DECLINED: Text("Quote declined", "Orçamento recusado"),
    QuoteStatus.COMPLETED: Text("Job completed", "Serviço concluído"),
}
RATING_TITLE = Text("New rating: {rating} of 5", "Nova avaliação: {rating} de 5")
QUOTE_BODY = Text("Open the quote for details.", "Abra o orçamento para ver os detalhes.")
BID_NOTES = Text("Sent through the provider directory.", "Enviada pelo prestador, no Varanda.")
AUDIT_LISTING = {
    ListingStatus.LISTED: Text("Listed provider {provider}", "Listou o prestador {provider}"),
    ListingStatus.VETTED: Text("Vetted provider {provider}", "Verificou o prestador {provider}"),
    ListingStatus.HIDDEN: Text("Hid provider {provider}", "Ocultou o prestador {provider}"),
}
CATEGORY_NAMES = {
    ProviderCategory.PLUMBING: Text("Plumbing", "Hidráulica"),
    ProviderCategory.ELECTRICAL: Text("Electrical", "Elétrica"),
    ProviderCategory.PAINTING: Text("Painting", "Pintura"),
    ProviderCategory.CLEANING: Text("Cleaning", "Limpeza"),
    ProviderCategory.RENOVATION: Text("Renovation", "Reformas"),
    ProviderCategory.LOCKSMITH: Text("Locksmith", "Chaveiro"),
    ProviderCategory.AIR_CONDITIONING: Text("Air conditioning", "Ar-condicionado"),
    ProviderCategory.GARDENING: Text("Gardening", "Jardinagem"),
    ProviderCategory.ELEVATORS: Text("Elevators", "Elevadores"),
    ProviderCategory.SECURITY: Text("Security", "Segurança"),
    ProviderCategory.MOVING: Text("Moving", "Mudanças"),
    ProviderCategory.OTHER: Text("Other", "Outros"),
}
