"""Amenities with bookings in every state, and a blocked period."""

from datetime import time, timedelta
from typing import Any

from dev.seed import amenity_pictures as pictures
from dev.seed.world import World
from varanda.amenities import bookings, service
from varanda.amenities.models import Amenity, Booking
from varanda.amenities.schemas import (
    AmenityBlockInput,
    AmenityInput,
    BookingCancellation,
    BookingInput,
)
from varanda.identity.callers import Member

AMENITIES: dict[str, dict[str, Any]] = {
    "barbecue": {
        "name": "Churrasqueira",
        "location": "Cobertura do bloco A",
        "slot_minutes": 180,
        "open_from": time(10),
        "fee_cents": 6_000,
        "advance_days_max": 60,
        "rules": "Até 20 convidados. Som desligado às 22h. Deixe a grelha limpa.",
    },
    "party_room": {
        "name": "Salão de festas",
        "location": "Térreo do bloco B",
        "slot_minutes": 420,
        "open_from": time(11),
        "open_to": time(1),
        "fee_cents": 18_000,
        "needs_approval": True,
        "advance_days_max": 90,
        "rules": "Até 60 convidados, com lista na portaria. A taxa inclui a limpeza.",
    },
    "court": {
        "name": "Quadra",
        "location": "Atrás do bloco C",
        "open_from": time(8),
        "advance_days_max": 14,
        "rules": "Use tênis de sola lisa. Crianças com menos de 10 anos só acompanhadas.",
    },
    "gym": {
        "name": "Academia",
        "location": "Mezanino",
        "open_from": time(6),
        "capacity": 6,
        "advance_days_max": 14,
        "rules": "Traga sua toalha e guarde os pesos depois do treino.",
    },
}
SCENES = {
    "barbecue": pictures.draw_barbecue,
    "party_room": pictures.draw_party_room,
    "court": pictures.draw_court,
    "gym": pictures.draw_gym,
}


def create_amenity(world: World, kind: str) -> Amenity:
    photo_id = world.store_image(world.manager.user_id, pictures.render_picture(SCENES[kind]))
    defaults = {"kind": kind, "photo_id": photo_id, "slot_minutes": 60, "open_to": time(22)}
    details = AmenityInput.model_validate(defaults | AMENITIES[kind])
    with world.override_clock(world.get_past(days=400)):
        return service.create_amenity(world.manager, details)


def book_slot(world: World, member: Member, amenity: Amenity, days: int, hour: int) -> Booking:
    start = world.get_moment(world.today + timedelta(days=days), hour)
    with world.override_clock(min(start, world.now) - timedelta(days=1)):
        return bookings.create_booking(member, amenity.id, BookingInput(start=start))


def seed(world: World) -> None:
    barbecue, party_room, court, gym = (create_amenity(world, kind) for kind in AMENITIES)
    neighbors = iter(world.random.sample(world.neighbors, 60))

    for days, hours in {1: (19,), 2: (10, 19), 4: (10, 13, 16, 19), 5: (13, 16, 19)}.items():
        for hour in hours:
            book_slot(world, next(neighbors), barbecue, days, hour)
    for days in range(4):
        for hour in (9, 18, 19):
            book_slot(world, next(neighbors), court, days, hour)
    for days in range(2):
        for hour, booking_count in {7: 6, 8: 2, 18: 4, 19: 1}.items():
            for _ in range(booking_count):
                book_slot(world, next(neighbors), gym, days, hour)
    for days, hour in ((12, 18), (12, 18), (20, 11)):
        book_slot(world, next(neighbors), party_room, days, hour)
    bookings.approve_booking(world.manager, book_slot(world, next(neighbors), party_room, 6, 18).id)

    resident = world.resident
    book_slot(world, resident, court, 0, 21)
    book_slot(world, resident, barbecue, 6, 13)
    book_slot(world, resident, party_room, 27, 18)
    for days in (-3, -8):
        book_slot(world, resident, gym, days, 7)
    with world.override_clock(world.get_past(days=15)):
        cancelled = book_slot(world, resident, court, -12, 10)
        bookings.cancel_booking(resident, cancelled.id, BookingCancellation())
        rejected = book_slot(world, resident, party_room, -10, 18)
        bookings.reject_booking(rejected.id, "O salão está reservado para a assembleia.")

    block = AmenityBlockInput(
        start=world.get_moment(world.today + timedelta(days=4), 8),
        end=world.get_moment(world.today + timedelta(days=5), 14),
        reason="Pintura do piso",
    )
    service.create_block(world.manager, court.id, block)
