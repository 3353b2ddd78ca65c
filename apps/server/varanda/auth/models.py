from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import Entity


class SignInCode(Entity):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[bytes]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
