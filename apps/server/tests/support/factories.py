import factory

from varanda.core.i18n import Language
from varanda.identity.models import AccountRole, User


class UserFactory(factory.Factory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@varanda.example")
    name = factory.Sequence(lambda index: f"User {index}")
    role_default = AccountRole.RESIDENT
    language = Language.EN
