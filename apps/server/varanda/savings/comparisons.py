"""Cost per unit against similar buildings. Only quartiles of a large enough group are revealed."""

from collections.abc import Mapping
from math import ceil
from statistics import quantiles
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.core.database import session
from varanda.core.months import start_of_month
from varanda.identity.callers import Member
from varanda.identity.directory import IS_ACTIVE
from varanda.identity.models import Condo, Membership, Role, Unit
from varanda.savings import texts
from varanda.savings.models import ComparisonConsent
from varanda.savings.schemas import ComparisonStatus, CostBenchmark, CostComparison
from varanda.spending.models import ExpenseCategory
from varanda.spending.summary import get_costs_per_unit

MIN_PEER_COUNT = 5
MIN_OPERATOR_COUNT = 3
MIN_MONTH_COUNT = 3
# A similar building has between half and twice as many units.
SIZE_RATIO = 2
MAX_PEER_COUNT = 200


def find_peers(condo_id: UUID) -> dict[UUID, UUID]:
    """Map the consenting condos closest in size to their company, or else their first manager."""
    own_size = session.scalars(select(func.count()).where(Unit.condo_id == condo_id)).one()
    size = select(func.count()).where(Unit.condo_id == Condo.id).scalar_subquery()
    manager_id = (
        select(Membership.user_id)
        .where(Membership.condo_id == Condo.id, Membership.role == Role.MANAGER, IS_ACTIVE)
        .order_by(Membership.user_id)
        .limit(1)
        .scalar_subquery()
    )
    statement = (
        select(Condo.id, func.coalesce(Condo.company_id, manager_id))
        .join_from(ComparisonConsent, Condo)
        .where(
            Condo.id != condo_id, size.between(ceil(own_size / SIZE_RATIO), own_size * SIZE_RATIO)
        )
        .order_by(func.abs(size - own_size), Condo.id)
        .limit(MAX_PEER_COUNT)
    )
    return {
        peer_id: operator_id for peer_id, operator_id in session.execute(statement) if operator_id
    }


def build_benchmark(
    category: ExpenseCategory | None,
    own_cents: int,
    peer_cents: Mapping[UUID, int],
    operator_ids: Mapping[UUID, UUID],
) -> CostBenchmark | None:
    """Return None if the group is small enough to identify a building."""
    operator_count = len({operator_ids[peer_id] for peer_id in peer_cents})
    if len(peer_cents) < MIN_PEER_COUNT or operator_count < MIN_OPERATOR_COUNT:
        return None
    lower, median, upper = map(round, quantiles(peer_cents.values(), method="inclusive"))
    return CostBenchmark(
        category=category,
        own_cents=own_cents,
        lower_quartile_cents=lower,
        median_cents=median,
        upper_quartile_cents=upper,
        peer_count=len(peer_cents),
    )


def compare_costs(member: Member) -> CostComparison:
    if session.get(ComparisonConsent, member.condo_id) is None:
        return CostComparison(status=ComparisonStatus.OPTED_OUT)
    operator_ids = find_peers(member.condo_id)
    condo_ids = [member.condo_id, *operator_ids]
    costs = get_costs_per_unit(condo_ids, start_of_month(member.today), MIN_MONTH_COUNT)
    own_costs = costs.pop(member.condo_id, None)
    if own_costs is None:
        return CostComparison(status=ComparisonStatus.TOO_LITTLE_HISTORY)
    peer_totals = {peer_id: sum(peer.values()) for peer_id, peer in costs.items()}
    total = build_benchmark(None, sum(own_costs.values()), peer_totals, operator_ids)
    if total is None:
        return CostComparison(status=ComparisonStatus.TOO_FEW_PEERS)
    benchmarks = []
    for category, own_cents in own_costs.items():
        peer_cents = {
            peer_id: peer[category] for peer_id, peer in costs.items() if category in peer
        }
        if benchmark := build_benchmark(category, own_cents, peer_cents, operator_ids):
            benchmarks.append(benchmark)
    benchmarks.sort(key=lambda benchmark: benchmark.median_cents - benchmark.own_cents)
    return CostComparison(status=ComparisonStatus.READY, benchmarks=[total, *benchmarks])


def set_consent(member: Member, *, is_opted_in: bool) -> None:
    key = {"condo_id": member.condo_id}
    if is_opted_in:
        session.execute(insert(ComparisonConsent).values(key).on_conflict_do_nothing())
    else:
        session.execute(delete(ComparisonConsent).filter_by(**key))
    summary = texts.AUDIT_OPTED_IN if is_opted_in else texts.AUDIT_OPTED_OUT
    record_audit(member, AuditArea.SETTINGS, summary)
