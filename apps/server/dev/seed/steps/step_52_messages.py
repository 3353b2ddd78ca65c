"""Direct chats, and the chat of the resident's open quote."""

from uuid import UUID

from sqlalchemy import select, update

from dev.seed.world import World
from varanda.chat.messages import mark_read, send_message
from varanda.chat.models import Thread, ThreadMember
from varanda.chat.schemas import MessagePayload, ReceiptPayload
from varanda.chat.threads import load_participation, open_direct_thread
from varanda.core.database import session
from varanda.providers.models import Quote, QuoteStatus

# Age in hours, whether the resident wrote it, text.
Conversation = tuple[tuple[float, bool, str], ...]
NEIGHBOR_CONVERSATION: Conversation = (
    (27, True, "Oi! Você ainda tem aquela escada alta?"),
    (26.9, False, "Tenho sim. Pode passar aqui depois das 18h."),
    (26.8, True, "Perfeito, obrigada!"),
    (0.7, True, "Deixei a escada na sua porta, com um pedaço de bolo."),
    (0.4, False, "Que delícia, obrigado!"),
    (0.3, False, "Vai no mutirão da horta no sábado?"),
)
MANAGER_CONVERSATION: Conversation = (
    (75, True, "Marcos, posso receber um sofá no sábado de manhã?"),
    (74, False, "Pode, das 8h às 13h. Aviso a portaria para forrar o elevador."),
    (73.9, True, "Combinado."),
)
QUOTE_CONVERSATION: Conversation = (
    (28, False, "Olá, Ana. Pela foto é o sifão. O valor já inclui a peça."),
    (27.5, True, "Ótimo. Quando você consegue vir?"),
    (3, False, "Tenho horário amanhã às 9h ou às 14h."),
)


def send_conversation(world: World, thread_id: UUID, conversation: Conversation) -> None:
    resident_id = world.resident.user_id
    peer_id = load_participation(resident_id, thread_id).peer.user_id
    for hours, is_resident, text in conversation:
        sender_id = resident_id if is_resident else peer_id
        with world.override_clock(world.get_past(hours=hours)):
            mark_read(sender_id, ReceiptPayload(thread_id=thread_id))
            send_message(sender_id, MessagePayload(thread_id=thread_id, text=text))


def seed(world: World) -> None:
    resident_id = world.resident.user_id
    for peer, conversation in (
        (world.neighbors[1], NEIGHBOR_CONVERSATION),
        (world.manager, MANAGER_CONVERSATION),
    ):
        send_conversation(world, open_direct_thread(resident_id, peer.user_id), conversation)
    cheapest_offer = (
        select(Thread.id)
        .join(Quote)
        .where(Quote.requester_id == resident_id, Quote.status == QuoteStatus.OFFERED)
        .order_by(Quote.price_cents)
        .limit(1)
    )
    send_conversation(world, session.scalars(cheapest_offer).one(), QUOTE_CONVERSATION)
    session.execute(update(ThreadMember).values(push_due_at=None))
