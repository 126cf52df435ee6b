import pytest
from pydantic import ValidationError

from rennbuch.config import Settings


@pytest.mark.parametrize("secret_key", ["", "changeme", "ab" * 32])
def test_missing_or_weak_secret_key_is_refused(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


def test_error_does_not_print_the_database_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:hunter2@localhost/rennbuch")

    with pytest.raises(ValidationError) as error:
        Settings()

    assert "hunter2" not in str(error.value)


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081, https://example.com")

    assert Settings().cors_origins == ["http://localhost:8081", "https://example.com"]


@pytest.mark.parametrize("path", ["backend/.env.example", "docs/configuration.md"])
def test_every_setting_is_documented(pytestconfig, path):
    text = (pytestconfig.rootpath.parent / path).read_text(encoding="utf-8")

    assert [name for name in Settings.model_fields if name.upper() not in text] == []
