"""Generates requests from the OpenAPI document: plausible values with a few hostile ones."""

from uuid import uuid4

HOSTILE_VALUES = [
    *("", " ", "\x00", "a\x00b", "%_\\", "{0} {x}", "=1+1", "😀" * 50, "x" * 5000, "not-a-uuid"),
    *("0001-01-01", "9999-12-31", "2027-02-30", "9999-12", "0001-01-01T00:00:00+23:00", "W10="),
    *("9999-12-31T23:59:59-23:00", "2027-01-20T10:00:00", "24:00", "10:00:00Z", "NaN", "1e999"),
    *(0, -1, 2**31, 2**63, 10**30, 1.5, True, None, [], [None], {}),
]
PLAUSIBLE_BY_FORMAT = {
    "date": ["2027-01-20", "2027-01-05", "1990-01-01", "2100-12-31"],
    "date-time": ["2027-01-20T15:00:00Z", "1990-01-01T00:00:00Z", "2100-12-31T23:00:00Z"],
    "time": ["08:00", "22:00"],
    "email": ["fuzz@varanda.example"],
}
PLAUSIBLE_TEXTS = ["A", "101", "Água {x} 😀", "12.ABC.345/01DE-35"]
PLAUSIBLE_MONTHS = ["2026-12", "2027-03", "1990-01", "2100-12"]
HOSTILE_PROBABILITY = 0.12


class RequestGenerator:
    def __init__(self, components, known_ids, random):
        self.components = components
        self.known_ids = known_ids
        self.random = random

    def generate(self, schema, name=""):
        random = self.random
        if "$ref" in schema:
            return self.generate(self.components[schema["$ref"].split("/")[-1]], name)
        if name and random.random() < HOSTILE_PROBABILITY:
            return random.choice(HOSTILE_VALUES)
        if "anyOf" in schema:
            return self.generate(random.choice(schema["anyOf"]), name)
        if "enum" in schema or "const" in schema:
            return random.choice(schema.get("enum") or [schema["const"]])
        return getattr(self, f"generate_{schema.get('type', 'null')}")(schema, name)

    def generate_object(self, schema, name):
        return {
            key: self.generate(value, key)
            for key, value in schema.get("properties", {}).items()
            if key in schema.get("required", []) or self.random.random() < 0.4
        }

    def generate_array(self, schema, name):
        length = schema.get("minItems", 0) + self.random.choice([0, 0, 1, 2])
        return [self.generate(schema["items"], name.removesuffix("s")) for _ in range(length)]

    def generate_string(self, schema, name):
        if schema.get("format") == "uuid":
            return str(self.known_ids.get(name) or uuid4())
        if schema.get("pattern", "").startswith(r"^\d{4}"):
            return self.random.choice(PLAUSIBLE_MONTHS)
        return self.random.choice(PLAUSIBLE_BY_FORMAT.get(schema.get("format"), PLAUSIBLE_TEXTS))

    def generate_integer(self, schema, name):
        low, high = int(schema.get("minimum", 1)), int(schema.get("maximum", 2**40))
        return self.random.choice([low, high, min(low + 29, high)])

    generate_number = generate_integer

    def generate_boolean(self, schema, name):
        return self.random.random() < 0.5

    def generate_null(self, schema, name):
        return None
