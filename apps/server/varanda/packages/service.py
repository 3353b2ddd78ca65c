"""Logs packages and records their pickup."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from varanda.condos.service import generate_code, normalize_code
from varanda.core.clock import get_now
from varanda.core.database import lock_row, session
from varanda.core.errors import ConflictError, NotFoundError
from varanda.files.service import require_own_files
from varanda.identity.callers import Member
from varanda.identity.directory import get_condo_unit
from varanda.packages import notifications
from varanda.packages.models import Package
from varanda.packages.queries import get_package
from varanda.packages.schemas import PackageInput

TOKEN_LENGTH = 6


def generate_pickup_tokens(token_count: int) -> set[str]:
    tokens: set[str] = set()
    while len(tokens) < token_count:
        tokens |= {generate_code(TOKEN_LENGTH) for _ in range(token_count - len(tokens))}
        used = select(Package.pickup_token).where(Package.pickup_token.in_(tokens))
        tokens -= set(session.scalars(used))
    return tokens


def register_packages(member: Member, packages: Sequence[Package]) -> None:
    """Insert `packages` as logged by `member`, and send each recipient the pickup code."""
    for package, token in zip(packages, generate_pickup_tokens(len(packages)), strict=True):
        package.condo_id = member.condo_id
        package.logged_by = member.user_id
        package.pickup_token = token
    session.add_all(packages)
    session.flush()
    notifications.notify_recipients(
        packages, notifications.ARRIVED_TITLE, notifications.PICKUP_BODY
    )


def log_package(member: Member, details: PackageInput) -> Package:
    get_condo_unit(member.condo_id, details.unit_id)
    require_own_files(member.user_id, [details.photo_id])
    package = Package(**details.model_dump(by_alias=False))
    register_packages(member, [package])
    return package


def record_pickup(member: Member, package: Package) -> None:
    package.collected_at = get_now()
    package.confirmed_by = member.user_id
    notifications.notify_recipients(
        [package],
        notifications.COLLECTED_TITLE,
        notifications.NAME_BODY,
        excluded_id=member.user_id,
    )


def lock_waiting_package(package_id: UUID) -> Package:
    package = lock_row(Package, package_id)
    if package.collected_at:
        message = f"Package {package_id} was collected at {package.collected_at.isoformat()}"
        raise ConflictError("package_already_collected", message)
    return package


def redeem_pickup_code(member: Member, code: str) -> Package:
    token = normalize_code(code)
    package = session.scalar(select(Package).where(Package.pickup_token == token))
    if package is None:
        raise NotFoundError(f"No package has code {token[:40]!r}", code="pickup_code_unknown")
    if package.condo_id != member.condo_id:
        message = f"code {token!r} was not issued by condo {member.condo_id}"
        raise NotFoundError(message, code="pickup_code_other_condo")
    package = lock_waiting_package(package.id)
    record_pickup(member, package)
    return package


def collect_package(member: Member, package_id: UUID) -> None:
    get_package(member, package_id)  # Raises unless the caller is a recipient or the front desk.
    package = lock_row(Package, package_id)
    if package.collected_at is None:
        record_pickup(member, package)


def delete_package(package_id: UUID) -> None:
    package = lock_waiting_package(package_id)
    if package.recipient_id:
        raise ConflictError("package_is_order", f"Package {package_id} is a group purchase order")
    notifications.notify_recipients(
        [package], notifications.REMOVED_TITLE, notifications.NAME_BODY, path="/packages"
    )
    session.delete(package)
