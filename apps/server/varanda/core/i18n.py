"""Text that the server writes for users: mail, notifications, audit entries and documents."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from babel.dates import format_date


class Language(StrEnum):
    EN = "en"
    PT = "pt"


@dataclass(frozen=True)
class Text:
    """One text in both languages."""

    en: str
    pt: str

    @classmethod
    def verbatim(cls, value: str) -> "Text":
        """Wrap user-written `value`, which is the same in both languages."""
        return cls(value, value)

    def get(self, language: Language) -> str:
        return self.en if language == Language.EN else self.pt

    def format(self, **values: "Text | str | int") -> "Text":
        """Fill `{name}` placeholders. A `Text` value contributes its matching language."""
        english = {k: v.en if isinstance(v, Text) else v for k, v in values.items()}
        portuguese = {k: v.pt if isinstance(v, Text) else v for k, v in values.items()}
        return Text(self.en.format(**english), self.pt.format(**portuguese))

    def to_json(self) -> dict[str, str]:
        return {"en": self.en, "pt": self.pt}


def format_money(cents: int) -> Text:
    sign = "-" if cents < 0 else ""
    reais, remainder = divmod(abs(cents), 100)
    english = f"{reais:,}"
    portuguese = english.replace(",", ".")
    return Text(f"{sign}R${english}.{remainder:02}", f"{sign}R$\u00a0{portuguese},{remainder:02}")


def format_rate(basis_points: int) -> Text:
    percent = f"{basis_points / 100:g}%"
    return Text(percent, percent.replace(".", ","))


def format_day(day: date) -> Text:
    return Text(format_date(day, "d MMM y", "en"), format_date(day, "dd/MM/y", "pt_BR"))


def format_month(month: date) -> Text:
    return Text(format_date(month, "MMMM y", "en"), format_date(month, "MMMM 'de' y", "pt_BR"))


def format_moment(moment: datetime, time_zone: str) -> Text:
    local = moment.astimezone(ZoneInfo(time_zone))
    return Text("{day} at {time}", "{day} às {time}").format(
        day=format_day(local.date()), time=f"{local:%H:%M}"
    )
