"""Base classes and field types that the domains' request and response schemas share."""

from datetime import date
from typing import Annotated, Any, Self, TypeVar, get_args

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    GetPydanticSchema,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from sqlalchemy import Result

MAX_NAME_LENGTH = 200
MAX_NOTES_LENGTH = 5000
MIN_DATE = date(1900, 1, 1)


class ApiModel(BaseModel):
    """A JSON object with camelCase keys. Unknown keys are ignored."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)

    @classmethod
    def from_row(cls, row: object, **computed_fields: Any) -> Self:
        """Copy each field from the attribute of `row`, unless `computed_fields` supplies it."""
        names = cls.model_fields.keys() - computed_fields.keys()
        return cls(**{name: getattr(row, name) for name in names}, **computed_fields)

    @classmethod
    def from_result(cls, result: Result[*tuple[Any, ...]]) -> list[Self]:
        """Build one model from each row of a query whose columns are named like the fields."""
        names = tuple(result.keys())
        return [cls.model_validate(dict(zip(names, row, strict=True))) for row in result]


class RequestModel(ApiModel):
    """A request body from the app. Unknown keys are refused, so a misspelled key loses no edit."""

    model_config = ConfigDict(extra="forbid")

    def copy_to(self, row: object) -> None:
        """Set the fields that the request contains on `row`."""
        for name in self.model_fields_set:
            setattr(row, name, getattr(self, name))


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain the NUL character")
    return value


Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_nul),
]
Notes = Annotated[str, StringConstraints(max_length=MAX_NOTES_LENGTH), AfterValidator(reject_nul)]
CalendarDate = Annotated[date, Field(ge=MIN_DATE)]

T = TypeVar("T")

# `field: Omittable[X] = None` may be absent from a request, but is never null in it.
Omittable = Annotated[
    T | None, GetPydanticSchema(lambda optional, handler: handler(get_args(optional)[0]))
]
