from sqlalchemy.orm import Mapped

from varanda.core.database import CondoEntity


class ImportPreview(CondoEntity):
    """A previewed file. It is kept here because its rows can exceed the size of a JSON body."""

    __tablename__ = "import_previews"

    # `rows` is a JSON array of the schema with this name.
    schema_name: Mapped[str]
    rows: Mapped[str]
