"""Maintenance requests in every status, with their timelines."""

from typing import Any
from uuid import UUID

from dev.seed import amenity_pictures as pictures
from dev.seed.world import World
from varanda.identity.callers import Member
from varanda.maintenance import service
from varanda.maintenance.models import RequestStatus
from varanda.maintenance.schemas import MapPin, RequestInput, RequestStatusChange

# Age in days, category, location, text.
CLOSED_REQUESTS = (
    (64, "elevator", "Elevador do bloco C", "A porta demora a fechar e reabre sozinha."),
    (41, "garden", "Playground", "Galho grande quebrado em cima do balanço."),
    (23, "cleaning", "Lixeira do bloco A", "Mau cheiro forte desde o fim de semana."),
)


def file_request(
    world: World, author: Member, days: float, category: str, location: str, text: str, **rest: Any
) -> UUID:
    details = {"category": category, "location": location, "text": text, **rest}
    with world.override_clock(world.get_past(days=days)):
        return service.file_request(author, RequestInput.model_validate(details)).id


def change_status(
    world: World, request_id: UUID, days: float, status: RequestStatus, note: str | None = None
) -> None:
    with world.override_clock(world.get_past(days=days)):
        change = RequestStatusChange(status=status, note=note)
        service.change_status(world.manager, request_id, change)


def resolve_request(world: World, request_id: UUID, days: float, note: str | None = None) -> None:
    with world.override_clock(world.get_past(days=days + 1.3)):
        service.assign_request(world.manager, request_id, world.manager.user_id)
    change_status(world, request_id, days + 1.2, RequestStatus.IN_PROGRESS)
    change_status(world, request_id, days, RequestStatus.RESOLVED, note)


def seed_garage_leak(world: World) -> None:
    author = world.neighbors[3]
    request_id = file_request(
        world,
        author,
        2.3,
        "plumbing",
        "Garagem, 2º subsolo",
        "Cano pingando sem parar em cima da vaga 47. Já formou uma poça e o piso escorrega.",
        photo_ids=[world.store_image(author.user_id, pictures.render_picture(pictures.draw_leak))],
        pin=MapPin(latitude=-23.5874, longitude=-46.6352),
    )
    for neighbor in world.neighbors[10:17]:
        service.add_support(neighbor, request_id)
    with world.override_clock(world.get_past(days=2.1)):
        service.assign_request(world.manager, request_id, world.concierge.user_id)
    change_status(world, request_id, 2, RequestStatus.IN_PROGRESS, "Encanador chamado.")
    with world.override_clock(world.get_past(days=1)):
        service.add_comment(world.neighbors[10], request_id, "Hoje a água chegou à vaga 48.")
    with world.override_clock(world.get_past(hours=20)):
        service.add_comment(world.manager, request_id, "Fechamos o registro. A peça chega amanhã.")


def seed(world: World) -> None:
    resident, neighbors = world.resident, world.neighbors
    for author, row in zip(neighbors, CLOSED_REQUESTS, strict=False):
        request_id = file_request(world, author, *row)
        resolve_request(world, request_id, row[0] - 2)
        with world.override_clock(world.get_past(days=row[0] - 3)):
            closing = RequestStatusChange(status=RequestStatus.CLOSED)
            service.change_status(author, request_id, closing)

    text = "O interfone toca, mas a portaria não me ouve."
    unit_id = resident.unit_ids[0]
    intercom_id = file_request(world, resident, 5, "electrical", "Cozinha", text, unit_id=unit_id)
    resolve_request(world, intercom_id, 2, "Trocamos o monofone e testamos com a portaria.")

    text = "O portão fica aberto quase um minuto depois que o carro passa."
    gate_id = file_request(world, neighbors[5], 3.4, "security", "Portão da garagem", text)
    for neighbor in (resident, *neighbors[20:23]):
        service.add_support(neighbor, gate_id)

    seed_garage_leak(world)

    text, author = "Mancha de infiltração crescendo no teto.", neighbors[6]
    file_request(world, author, 1.1, "structure", "Banheiro", text, unit_id=author.unit_ids[0])

    text, author = "Lâmpada queimada em frente ao 702. O corredor fica escuro.", neighbors[7]
    photo_id = world.store_image(
        author.user_id, pictures.render_picture(pictures.draw_dark_hallway)
    )
    file_request(world, author, 0.2, "electrical", "Bloco B, 7º andar", text, photo_ids=[photo_id])
