from string import Formatter

from rennbuch.pages.translations import PACKAGE_DIRECTORY, load_translations


def get_placeholders_by_key(locale):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in load_translations(locale).items()
    }


def list_mail_templates(locale):
    paths = PACKAGE_DIRECTORY.glob(f"*/mail/*.{locale}.txt")
    return {str(path).removesuffix(f".{locale}.txt") for path in paths}


def test_french_has_the_keys_and_placeholders_of_english():
    assert get_placeholders_by_key("fr") == get_placeholders_by_key("en")


def test_every_mail_exists_in_both_languages():
    assert list_mail_templates("fr") == list_mail_templates("en") != set()
