from uuid import UUID

from varanda.amenities import availability, booking_queries, bookings, service
from varanda.amenities.models import Amenity, AmenityBlock, Booking
from varanda.amenities.schemas import (
    AgendaQuery,
    AmenityAvailability,
    AmenityBlockInput,
    AmenityBlockLine,
    AmenityDetail,
    AmenityInput,
    AmenityList,
    AvailabilityQuery,
    BookingCancellation,
    BookingDetail,
    BookingImpact,
    BookingImpactQuery,
    BookingInput,
    BookingLine,
    BookingQuery,
    BookingRejection,
    BookingState,
)
from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import route
from varanda.identity.access import FRONT_DESK, MANAGERS, MEMBERS
from varanda.identity.callers import Member


@route("GET", "/condos/<uuid:condo_id>/amenities", MEMBERS)
def list_amenities(member: Member) -> AmenityList:
    return service.list_amenities(member)


@route("POST", "/condos/<uuid:condo_id>/amenities", MANAGERS, status=201)
def create_amenity(member: Member, body: AmenityInput) -> AmenityDetail:
    return service.get_amenity(service.create_amenity(member, body).id)


@route("GET", "/amenities/<uuid:amenity_id>", MEMBERS.of(Amenity))
def get_amenity(amenity_id: UUID) -> AmenityDetail:
    return service.get_amenity(amenity_id)


@route("PUT", "/amenities/<uuid:amenity_id>", MANAGERS.of(Amenity))
def update_amenity(member: Member, amenity_id: UUID, body: AmenityInput) -> AmenityDetail:
    service.update_amenity(member, amenity_id, body)
    return service.get_amenity(amenity_id)


@route("POST", "/amenities/<uuid:amenity_id>/archive", MANAGERS.of(Amenity))
def archive_amenity(member: Member, amenity_id: UUID) -> None:
    service.archive_amenity(member, amenity_id)


@route("POST", "/amenities/<uuid:amenity_id>/restore", MANAGERS.of(Amenity))
def restore_amenity(member: Member, amenity_id: UUID) -> None:
    service.restore_amenity(member, amenity_id)


@route("GET", "/amenities/<uuid:amenity_id>/availability", MEMBERS.of(Amenity))
def get_availability(
    member: Member, amenity_id: UUID, query: AvailabilityQuery
) -> AmenityAvailability:
    return availability.get_availability(member, amenity_id, query)


@route("GET", "/amenities/<uuid:amenity_id>/booking-impact", MANAGERS.of(Amenity))
def get_booking_impact(amenity_id: UUID, query: BookingImpactQuery) -> BookingImpact:
    """Count the bookings that blocking the period, or archiving if none is given, would cancel."""
    return service.get_booking_impact(amenity_id, query)


@route("GET", "/amenities/<uuid:amenity_id>/blocks", MANAGERS.of(Amenity))
def list_amenity_blocks(amenity_id: UUID, query: PageQuery) -> Page[AmenityBlockLine]:
    return service.list_blocks(amenity_id, query)


@route("POST", "/amenities/<uuid:amenity_id>/blocks", MANAGERS.of(Amenity), status=201)
def create_amenity_block(
    member: Member, amenity_id: UUID, body: AmenityBlockInput
) -> AmenityBlockLine:
    return AmenityBlockLine.model_validate(service.create_block(member, amenity_id, body))


@route("DELETE", "/amenity-blocks/<uuid:block_id>", MANAGERS.of(AmenityBlock))
def delete_amenity_block(block_id: UUID) -> None:
    service.delete_block(block_id)


@route("POST", "/amenities/<uuid:amenity_id>/bookings", MEMBERS.of(Amenity), status=201)
def create_booking(member: Member, amenity_id: UUID, body: BookingInput) -> BookingState:
    return BookingState.model_validate(bookings.create_booking(member, amenity_id, body))


@route("GET", "/condos/<uuid:condo_id>/bookings", MEMBERS)
def list_bookings(member: Member, query: BookingQuery) -> Page[BookingLine]:
    """List the caller's own bookings. Upcoming ones are pending or confirmed, soonest first."""
    return booking_queries.list_own_bookings(member, query)


@route("GET", "/condos/<uuid:condo_id>/pending-bookings", MANAGERS)
def list_pending_bookings(member: Member, query: PageQuery) -> Page[BookingLine]:
    return booking_queries.list_pending_bookings(member.condo_id, query)


@route("GET", "/condos/<uuid:condo_id>/agenda", FRONT_DESK)
def list_agenda(member: Member, query: AgendaQuery) -> Page[BookingLine]:
    return booking_queries.list_agenda(member, query)


@route("GET", "/bookings/<uuid:booking_id>", MEMBERS.of(Booking))
def get_booking(member: Member, booking_id: UUID) -> BookingDetail:
    return booking_queries.get_booking(member, booking_id)


@route("POST", "/bookings/<uuid:booking_id>/approve", MANAGERS.of(Booking))
def approve_booking(member: Member, booking_id: UUID) -> BookingState:
    """The returned status is `rejected` if the booking no longer fits the capacity."""
    return BookingState.model_validate(bookings.approve_booking(member, booking_id))


@route("POST", "/bookings/<uuid:booking_id>/reject", MANAGERS.of(Booking))
def reject_booking(booking_id: UUID, body: BookingRejection) -> BookingState:
    return BookingState.model_validate(bookings.reject_booking(booking_id, body.note))


@route("POST", "/bookings/<uuid:booking_id>/cancel", MEMBERS.of(Booking))
def cancel_booking(member: Member, booking_id: UUID, body: BookingCancellation) -> BookingState:
    return BookingState.model_validate(bookings.cancel_booking(member, booking_id, body))
