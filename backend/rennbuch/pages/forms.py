from dataclasses import dataclass, field
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from rennbuch.pages.page import select_locale
from rennbuch.pages.translations import load_translations, translate
from rennbuch.schemas import Locale

ModelT = TypeVar("ModelT", bound=BaseModel)


def translate_field_error(locale: Locale, error: ErrorDetails) -> str:
    """Uses `pages.field_errors.<type>`, or the type itself where it is a string's key."""
    for key in (error["type"], f"pages.field_errors.{error['type']}"):
        if key in load_translations(locale):
            limits = {
                name: f"{value:.10g}" if isinstance(value, float) else value
                for name, value in error.get("ctx", {}).items()
            }
            return translate(locale, key, **limits)
    return translate(locale, "pages.field_errors.invalid")


@dataclass
class Form:
    """The text of a form's fields and their error messages, as the field macros display them."""

    values: dict[str, str] = field(default_factory=dict)
    errors: dict[str, str] = field(default_factory=dict)
    locale: Locale = "en"

    def validate(self, schema: type[ModelT]) -> ModelT | None:
        """Returns the parsed values, or None after filling `errors`. A blank field is absent."""
        filled_values = {name: value for name, value in self.values.items() if value.strip()}
        try:
            return schema.model_validate(filled_values, by_alias=False, by_name=True)
        except ValidationError as validation_error:
            for error in validation_error.errors():
                name = str(error["loc"][0]) if error["loc"] else "form"
                self.errors.setdefault(name, translate_field_error(self.locale, error))
            return None


async def read_form(request: Request) -> Form:
    values = {
        name: value.encode(errors="replace").decode()
        for name, value in (await request.form()).items()
        if isinstance(value, str)
    }
    return Form(values, locale=select_locale(request))


SubmittedForm = Annotated[Form, Depends(read_form)]
