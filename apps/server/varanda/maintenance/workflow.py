"""The status transition table."""

from collections.abc import Set
from datetime import timedelta
from enum import Enum, auto

from varanda.maintenance.models import RequestStatus

AUTO_CLOSE_DELAY = timedelta(days=7)
OPEN_STATUSES = (RequestStatus.OPEN, RequestStatus.IN_PROGRESS)


class Party(Enum):
    AUTHOR = auto()
    MANAGER = auto()


# Current status -> next status -> the parties who may make the change.
TRANSITIONS = {
    RequestStatus.OPEN: {RequestStatus.IN_PROGRESS: {Party.MANAGER}},
    RequestStatus.IN_PROGRESS: {RequestStatus.RESOLVED: {Party.MANAGER}},
    RequestStatus.RESOLVED: {
        RequestStatus.CLOSED: {Party.AUTHOR},
        RequestStatus.OPEN: {Party.AUTHOR, Party.MANAGER},
    },
    RequestStatus.CLOSED: {RequestStatus.OPEN: {Party.AUTHOR, Party.MANAGER}},
}


def list_next_statuses(status: RequestStatus, parties: Set[Party]) -> list[RequestStatus]:
    return [target for target, allowed in TRANSITIONS[status].items() if allowed & parties]
