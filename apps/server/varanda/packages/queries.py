"""Reads packages, limited to what the caller may see."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, case, func, or_, select, true
from sqlalchemy.orm import aliased

from varanda.core.clock import get_now
from varanda.core.database import AnySelect, fetch_all, fetch_one
from varanda.core.pagination import Page, fetch_page
from varanda.core.search import match_search
from varanda.files.schemas import select_person
from varanda.identity.access import FRONT_DESK
from varanda.identity.callers import Member
from varanda.identity.models import Unit, User
from varanda.packages.models import Package
from varanda.packages.schemas import FrontDeskSummary, PackageDetail, PackageLine, PackageQuery

REMINDER_DELAY = timedelta(days=3)
MAX_WAITING_COUNT = 100
IS_WAITING = Package.collected_at.is_(None)


def match_own_packages(member: Member) -> ColumnElement[bool]:
    is_addressed = Package.recipient_id.is_(None) | (Package.recipient_id == member.user_id)
    return Package.unit_id.in_(member.unit_ids) & is_addressed


def match_visible_packages(member: Member) -> ColumnElement[bool]:
    return true() if member.roles & FRONT_DESK.roles else match_own_packages(member)


def select_packages(member: Member) -> AnySelect:
    return (
        select(
            Package.id,
            Package.carrier,
            Package.note,
            Package.collected_at,
            Package.photo_id.label("photo"),
            Package.created_at.label("logged_at"),
            Package.recipient_id.is_not(None).label("is_purchase"),
            case((match_own_packages(member), Package.pickup_token)).label("pickup_token"),
            Unit.label.label("unit_label"),
        )
        .join_from(Package, Unit)
        .where(Package.condo_id == member.condo_id, match_visible_packages(member))
    )


def list_packages(member: Member, query: PackageQuery) -> Page[PackageLine]:
    statement = select_packages(member).where(
        ~IS_WAITING if query.is_collected else IS_WAITING,
        match_own_packages(member) if query.mine else true(),
        match_search(query.search, Unit.label, Unit.block + Unit.number, Package.carrier),
    )
    sort_column = Package.collected_at if query.is_collected else Package.created_at
    return fetch_page(statement, PackageLine, query, (sort_column, Package.id))


def list_own_waiting_packages(member: Member) -> list[PackageLine]:
    statement = select_packages(member).where(IS_WAITING, match_own_packages(member))
    newest_first = statement.order_by(Package.created_at.desc(), Package.id.desc())
    return fetch_all(newest_first.limit(MAX_WAITING_COUNT), PackageLine)


def get_package(member: Member, package_id: UUID) -> PackageDetail:
    confirmer = aliased(User)
    statement = (
        select_packages(member)
        .add_columns(select_person("logged_by"), select_person("confirmed_by", confirmer))
        .join(User, User.id == Package.logged_by)
        .outerjoin(confirmer, confirmer.id == Package.confirmed_by)
        .where(Package.id == package_id)
    )
    return fetch_one(statement, PackageDetail)


def get_front_desk_summary(member: Member) -> FrontDeskSummary:
    midnight = datetime.combine(member.today, time(), ZoneInfo(member.time_zone))
    is_late = Package.created_at <= get_now() - REMINDER_DELAY
    statement = select(
        func.count().filter(IS_WAITING).label("waiting_count"),
        func.count().filter(IS_WAITING, is_late).label("late_count"),
        func.count(Package.collected_at).label("collected_today_count"),
    ).where(Package.condo_id == member.condo_id, or_(IS_WAITING, Package.collected_at >= midnight))
    return fetch_one(statement, FrontDeskSummary)
