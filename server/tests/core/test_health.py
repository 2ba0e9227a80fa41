def test_health_answers_without_a_token(client, db):
    assert client.get("/health").status_code == 204
