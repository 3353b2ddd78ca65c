from enum import StrEnum


class State(StrEnum):
    AC = "AC"
    AL = "AL"
    AM = "AM"
    AP = "AP"
    BA = "BA"
    CE = "CE"
    DF = "DF"
    ES = "ES"
    GO = "GO"
    MA = "MA"
    MG = "MG"
    MS = "MS"
    MT = "MT"
    PA = "PA"
    PB = "PB"
    PE = "PE"
    PI = "PI"
    PR = "PR"
    RJ = "RJ"
    RN = "RN"
    RO = "RO"
    RR = "RR"
    RS = "RS"
    SC = "SC"
    SE = "SE"
    SP = "SP"
    TO = "TO"


class TimeZone(StrEnum):
    """One IANA zone for each of Brazil's four offsets."""

    NORONHA = "America/Noronha"
    BRASILIA = "America/Sao_Paulo"
    AMAZON = "America/Manaus"
    ACRE = "America/Rio_Branco"


def get_default_time_zone(state: State) -> TimeZone:
    if state == State.AC:
        return TimeZone.ACRE
    if state in (State.AM, State.MS, State.MT, State.RO, State.RR):
        return TimeZone.AMAZON
    return TimeZone.BRASILIA
