from uuid import UUID

from varanda.core.pagination import Items, Page
from varanda.core.routing import route
from varanda.identity.access import FRONT_DESK, MEMBERS
from varanda.identity.callers import Member
from varanda.packages import queries, service
from varanda.packages.models import Package
from varanda.packages.schemas import (
    FrontDeskSummary,
    PackageDetail,
    PackageInput,
    PackageLine,
    PackageQuery,
    PickupInput,
)


@route("POST", "/condos/<uuid:condo_id>/packages", FRONT_DESK, status=201)
def log_package(member: Member, body: PackageInput) -> PackageDetail:
    return queries.get_package(member, service.log_package(member, body).id)


@route("GET", "/condos/<uuid:condo_id>/packages", MEMBERS)
def list_packages(member: Member, query: PackageQuery) -> Page[PackageLine]:
    """The front desk sees every package of the condo; other members see their own."""
    return queries.list_packages(member, query)


@route("GET", "/condos/<uuid:condo_id>/my-packages", MEMBERS)
def list_my_waiting_packages(member: Member) -> Items[PackageLine]:
    return Items[PackageLine](items=queries.list_own_waiting_packages(member))


@route("GET", "/condos/<uuid:condo_id>/front-desk", FRONT_DESK)
def get_front_desk_summary(member: Member) -> FrontDeskSummary:
    return queries.get_front_desk_summary(member)


@route("POST", "/condos/<uuid:condo_id>/package-pickups", FRONT_DESK, status=201)
def redeem_pickup_code(member: Member, body: PickupInput) -> PackageDetail:
    """Mark the package with this code collected. A repeat is a conflict."""
    return queries.get_package(member, service.redeem_pickup_code(member, body.code).id)


@route("GET", "/packages/<uuid:package_id>", MEMBERS.of(Package))
def get_package(member: Member, package_id: UUID) -> PackageDetail:
    return queries.get_package(member, package_id)


@route("POST", "/packages/<uuid:package_id>/collect", MEMBERS.of(Package))
def collect_package(member: Member, package_id: UUID) -> None:
    """Mark a package collected, as its recipient or the front desk. A repeat changes nothing."""
    service.collect_package(member, package_id)


@route("DELETE", "/packages/<uuid:package_id>", FRONT_DESK.of(Package))
def delete_package(package_id: UUID) -> None:
    """Remove a waiting package that was logged by mistake."""
    service.delete_package(package_id)
