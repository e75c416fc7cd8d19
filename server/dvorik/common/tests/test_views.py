def test_health_answers_without_a_token(client):
    assert client.get("/health").status_code == 200


def test_config_returns_the_default_city(client, settings):
    settings.DEFAULT_CITY = {"name": "Berlin", "lat": 52.52, "lon": 13.4}

    assert client.get("/config").json()["defaultCity"] == settings.DEFAULT_CITY


def test_unknown_path_returns_the_error_body(client):
    assert client.get("/unknown").json()["code"] == "not_found"
