from uuid import UUID

from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import route
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member
from varanda.savings import alerts, comparisons, ideas, initiatives, measurement
from varanda.savings.models import Initiative, SavingIdea, SpendingAlert, SpendingAlertStatus
from varanda.savings.schemas import (
    AlertDetail,
    AlertLine,
    AlertQuery,
    AlertResolution,
    BaselineQuery,
    ComparisonSetting,
    CostComparison,
    IdeaInput,
    IdeaLine,
    IdeaSupportInput,
    InitiativeInput,
    InitiativeResult,
    SavingsOverview,
    SuggestedBaseline,
)
from varanda.spending.schemas import FinanceNote


@route("GET", "/condos/<uuid:condo_id>/savings", MEMBERS)
def get_savings_overview(member: Member) -> SavingsOverview:
    return measurement.get_overview(member)


@route("GET", "/condos/<uuid:condo_id>/spending-alerts", MEMBERS)
def list_spending_alerts(member: Member, query: AlertQuery) -> Page[AlertLine]:
    return alerts.list_alerts(member.condo_id, query)


@route("GET", "/spending-alerts/<uuid:alert_id>", MEMBERS.of(SpendingAlert))
def get_spending_alert(alert_id: UUID) -> AlertDetail:
    return alerts.get_alert(alert_id)


@route("POST", "/spending-alerts/<uuid:alert_id>/resolve", MANAGERS.of(SpendingAlert))
def resolve_spending_alert(member: Member, alert_id: UUID, body: AlertResolution) -> None:
    alerts.resolve_alert(member, alert_id, SpendingAlertStatus(body.status), body.note)


@route("GET", "/condos/<uuid:condo_id>/saving-ideas", MEMBERS)
def list_saving_ideas(member: Member, query: PageQuery) -> Page[IdeaLine]:
    return ideas.list_ideas(member, query)


@route("POST", "/condos/<uuid:condo_id>/saving-ideas", MEMBERS, status=201)
def propose_saving_idea(member: Member, body: IdeaInput) -> IdeaLine:
    return ideas.propose_idea(member, body)


@route("PUT", "/saving-ideas/<uuid:idea_id>/support", MEMBERS.of(SavingIdea))
def support_saving_idea(member: Member, idea_id: UUID, body: IdeaSupportInput) -> None:
    ideas.set_support(member, idea_id, is_supported=body.is_supported)


@route("POST", "/saving-ideas/<uuid:idea_id>/decline", MANAGERS.of(SavingIdea))
def decline_saving_idea(member: Member, idea_id: UUID, body: FinanceNote) -> None:
    ideas.decline_idea(member, idea_id, body.note)


@route("GET", "/condos/<uuid:condo_id>/suggested-baseline", MANAGERS)
def suggest_baseline(member: Member, query: BaselineQuery) -> SuggestedBaseline:
    return initiatives.suggest_baseline(member, query)


@route("POST", "/condos/<uuid:condo_id>/initiatives", MANAGERS, status=201)
def start_initiative(member: Member, body: InitiativeInput) -> InitiativeResult:
    return measurement.get_initiative(member, initiatives.start_initiative(member, body).id)


@route("GET", "/initiatives/<uuid:initiative_id>", MEMBERS.of(Initiative))
def get_initiative(member: Member, initiative_id: UUID) -> InitiativeResult:
    return measurement.get_initiative(member, initiative_id)


@route("POST", "/initiatives/<uuid:initiative_id>/end", MANAGERS.of(Initiative))
def end_initiative(member: Member, initiative_id: UUID) -> None:
    initiatives.end_initiative(member, initiative_id)


@route("GET", "/condos/<uuid:condo_id>/cost-comparison", MEMBERS)
def get_cost_comparison(member: Member) -> CostComparison:
    return comparisons.compare_costs(member)


@route("PUT", "/condos/<uuid:condo_id>/cost-comparison", MANAGERS)
def set_comparison_consent(member: Member, body: ComparisonSetting) -> None:
    comparisons.set_consent(member, is_opted_in=body.is_opted_in)
