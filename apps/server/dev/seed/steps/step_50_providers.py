"""The provider directory, rated jobs, and open quotes in every status."""

from uuid import UUID

from sqlalchemy import select

from dev.seed.amenity_pictures import draw_leak, render_picture
from dev.seed.provider_pictures import draw_bathroom, draw_copper_pipes
from dev.seed.residents import create_user
from dev.seed.world import World
from varanda.core.database import insert_row, session
from varanda.identity.access import load_caller
from varanda.identity.callers import Caller, Member
from varanda.identity.models import AccountRole, UserSession
from varanda.providers import directory, quotes
from varanda.providers.models import ListingStatus
from varanda.providers.quote_queries import list_group
from varanda.providers.schemas import ProviderInput, QuoteInput, QuoteOffer, QuoteRating
from varanda.savings.models import Tender, TenderStatus

SeededProvider = tuple[UUID, Caller]

# Name, categories, description, ratings.
PROFILES = (
    (
        "Carlos Nunes",
        "plumbing renovation",
        "Encanador há 18 anos. Caça-vazamentos, aquecedores e reforma de banheiro, com garantia.",
        (5, 5, 4, 5, 5, 5),
    ),
    ("Hidráulica Vila Mariana", "plumbing", "Desentupimento e reparos, 24 horas.", (4, 3, 5)),
    (
        "Dalva Quintana",
        "electrical security",
        "Quadros, chuveiros e fechaduras digitais.",
        (5, 5, 4),
    ),
    ("Cores da Casa", "painting renovation", "Pintura sem sujeira, com prazo combinado.", (4, 5)),
    ("Neide Aparecida", "cleaning", "Diarista e limpeza pós-obra.", (5, 5)),
    ("Polar Climatização", "air_conditioning", "Instalação e limpeza de split.", (4, 4)),
    ("Altura Elevadores", "elevators", "Manutenção multimarcas com plantão.", ()),
    ("Carreto Relâmpago", "moving", "Mudanças e pequenos fretes.", (1,)),
)
REVIEWS = {
    5: (
        "Pontual, caprichoso e deixou tudo limpo.",
        "Resolveu no mesmo dia. Recomendo!",
        None,
        "Explicou o problema e cobrou o combinado.",
        "Já é a segunda vez que chamo.",
        None,
    ),
    4: ("Bom serviço e preço justo. Atrasou um pouco.", "Trabalho bem feito."),
    3: ("Resolveu, mas precisou voltar duas vezes.",),
    1: ("Riscou o elevador e não avisou a portaria.",),
}


def add_provider(world: World, name: str, categories: str, description: str) -> SeededProvider:
    is_login = name == PROFILES[0][0]
    user = create_user(name, AccountRole.PROVIDER, "provider@varanda.example" if is_login else None)
    scenes = (draw_bathroom, draw_copper_pipes) if is_login else ()
    details = {
        "categories": categories.split(),
        "description": description,
        "serves_cities": [{"name": city, "state": "SP"} for city in ("São Paulo", "Santo André")],
        "photo_ids": [world.store_image(user.id, render_picture(scene)) for scene in scenes],
    }
    provider_id = directory.save_profile(user.id, ProviderInput.model_validate(details))
    return provider_id, load_caller(insert_row(UserSession(user_id=user.id)).id)


def request_quotes(
    requester: Member, text: str, offers: dict[SeededProvider, int | None], *photo_ids: UUID
) -> UUID:
    """Ask each provider of `offers`, who answers with that many reais. Return one quote's id."""
    details = QuoteInput(provider_ids=[key[0] for key in offers], text=text, photo_ids=[*photo_ids])
    group = list_group(quotes.request_quotes(requester, details))
    quote_ids = {quote.provider_id: quote.id for quote in group}
    for (provider_id, caller), reais in offers.items():
        if reais:
            quotes.offer_price(caller, quote_ids[provider_id], QuoteOffer(price_cents=reais * 100))
    return group[0].id


def hire_provider(requester: Member, provider: SeededProvider, text: str, reais: int) -> UUID:
    quote_id = request_quotes(requester, text, {provider: reais})
    quotes.accept_quote(requester, quote_id, reais * 100)
    return quote_id


def seed_ratings(world: World, provider: SeededProvider, ratings: tuple[int, ...]) -> None:
    for index, rating in enumerate(ratings):
        requester, reviews = world.random.choice(world.neighbors), REVIEWS[rating]
        with world.override_clock(world.get_past(days=12 + 23 * index)):
            reais = world.random.randrange(150, 700, 10)
            quote_id = hire_provider(requester, provider, "Serviço no apartamento.", reais)
            quotes.complete_quote(provider[1], quote_id)
            details = QuoteRating(rating=rating, review=reviews[index % len(reviews)])
            quotes.rate_quote(requester, quote_id, details)


def seed(world: World) -> None:
    providers = [add_provider(world, *profile[:3]) for profile in PROFILES]
    for provider, profile in zip(providers, PROFILES, strict=True):
        seed_ratings(world, provider, profile[3])
    plumber, competitor, electrician, *_, elevators, mover = providers
    for provider_id, _caller in (plumber, electrician):
        directory.set_listing_status(world.manager, provider_id, ListingStatus.VETTED)
    directory.set_listing_status(world.manager, mover[0], ListingStatus.HIDDEN)

    resident, neighbors = world.resident, world.neighbors
    with world.override_clock(world.get_past(days=6)):
        quote_id = hire_provider(resident, electrician, "Trocar o chuveiro e o disjuntor.", 220)
        quotes.complete_quote(electrician[1], quote_id)
    with world.override_clock(world.get_past(days=2)):
        hire_provider(neighbors[1], plumber, "Instalar aquecedor a gás na área de serviço.", 890)
        is_open = (Tender.condo_id == world.condo.id) & (Tender.status == TenderStatus.OPEN)
        for tender_id in session.scalars(select(Tender.id).where(is_open).limit(1)).all():
            quotes.invite_to_tender(world.manager, tender_id, [elevators[0]])
    with world.override_clock(world.get_past(days=1.2)):
        photo_id = world.store_image(resident.user_id, render_picture(draw_leak))
        text = "O cano embaixo da pia da cozinha está pingando e molhou o armário."
        request_quotes(resident, text, {plumber: 240, competitor: 310}, photo_id)
    with world.override_clock(world.get_past(hours=2)):
        request_quotes(neighbors[4], "A descarga do lavabo não para de correr.", {plumber: None})
