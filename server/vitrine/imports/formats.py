"""Settles a column's number or date format from all of its values, or raises a question."""

from collections.abc import Mapping
from typing import Generic, TypeVar

from vitrine.imports.schemas import ImportField, ImportQuestion, QuestionCode, QuestionOption

Value = TypeVar("Value")


class OpenQuestionError(Exception):
    """The cell's value depends on a question that the user has not answered."""


class ColumnFormat(Generic[Value]):
    def __init__(
        self,
        field: ImportField,
        code: QuestionCode,
        interpretations: Mapping[str, Mapping[str, Value]],
        answer: str | None,
    ) -> None:
        """`interpretations` has each distinct text of the column, with its value by format."""
        format_sets = [set(values) for values in interpretations.values() if values]
        shared_formats = set.intersection(*format_sets) if format_sets else set()
        # A column that mixes formats shares none, so each of its values stands alone.
        self._interpretations = {
            text: {name: values[name] for name in values if name in shared_formats} or values
            for text, values in interpretations.items()
        }
        self.question: ImportQuestion | None = None
        sample = max(self._interpretations, key=self._count_values, default=None)
        if sample is not None and self._count_values(sample) > 1:
            values = self._interpretations[sample]
            self.question = ImportQuestion(
                id=field,
                code=code,
                field=field,
                sample=sample,
                options=[QuestionOption(id=name, value=str(values[name])) for name in values],
                answer=answer if answer in values else None,
            )

    def get_value(self, text: str) -> Value | None:
        """Return None if `text` is invalid in the column's format."""
        values = self._interpretations[text]
        if self.question is None or self._count_values(text) <= 1:
            return next(iter(values.values()), None)
        if self.question.answer is None:
            raise OpenQuestionError
        return values.get(self.question.answer)

    def _count_values(self, text: str) -> int:
        return len(set(self._interpretations[text].values()))
