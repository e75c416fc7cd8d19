import pytest

PATHS = ["/delete-account", "/privacy", "/terms"]


@pytest.mark.parametrize("language", ["en", "ru"])
@pytest.mark.parametrize("path", PATHS)
def test_page_names_the_operator_as_text(client, settings, path, language):
    settings.OPERATOR_NAME = "<Yard> Ltd"

    assert "&lt;Yard&gt; Ltd" in client.get(path, {"lang": language}).text


@pytest.mark.parametrize("path", PATHS)
def test_page_follows_the_browsers_language(client, path):
    response = client.get(path, headers={"Accept-Language": "ru-RU,ru;q=0.9"})

    assert "Удаление аккаунта" in response.text


def test_lang_parameter_overrides_the_browsers_language(client):
    response = client.get("/terms", {"lang": "en"}, headers={"Accept-Language": "ru"})

    assert "<h1>Terms of use</h1>" in response.text


def test_unknown_lang_parameter_is_ignored(client):
    assert client.get("/terms", {"lang": "de"})["Content-Language"] == "en"


def test_operators_email_is_a_link(client, settings):
    settings.OPERATOR_CONTACT = "help@yard.example"

    assert 'href="mailto:help@yard.example"' in client.get("/privacy").text
