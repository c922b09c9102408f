def test_health_answers_head_request(client):
    assert client.head("/health").status_code == 204


def test_unknown_path_returns_error_body(client):
    assert client.get("/unknown").json()["error"]["code"] == "not_found"
