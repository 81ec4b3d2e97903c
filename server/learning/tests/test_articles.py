import uuid

import pytest

from accounts.tests.factories import StaffFactory, UserFactory
from core.tests.helpers import create_client
from learning.tests.factories import build_article_body, create_article


def list_titles(**params):
    response = create_client(UserFactory()).get("/articles", params)
    return [article["title"] for article in response.json()["results"]]


def put_article(author, article_id=None, **overrides):
    path = f"/articles/{article_id or uuid.uuid4()}"
    return create_client(author).put(path, build_article_body(**overrides))


def test_member_reads_published_article():
    article_id = put_article(StaffFactory(), body="## Rice").json()["id"]

    article = create_client(UserFactory()).get(f"/articles/{article_id}").json()

    assert (article["body"], article["author"]["staffKind"]) == ("## Rice", "doctor")


def test_edited_article_keeps_its_position():
    article = create_article(title="First")
    create_article(title="Second")

    put_article(article.author, article.id, title="Edited")

    assert list_titles() == ["Second", "Edited"]


@pytest.mark.parametrize(
    ("name", "value"),
    [("title", " "), ("body", "a" * 20_001), ("body", "\0"), ("topic", "x"), ("coverIndex", 4)],
    ids=["blank", "oversized", "null character", "unknown topic", "unknown cover"],
)
def test_invalid_field_is_named(name, value):
    response = put_article(StaffFactory(), **{name: value})

    assert list(response.json()["fieldErrors"]) == [name]


@pytest.mark.parametrize(
    ("word", "word_count", "expected_minutes"),
    [("rice ", 1, 1), ("rice ", 500, 3), ("米", 1000, 4)],
)
def test_reading_time(word, word_count, expected_minutes):
    assert create_article(body=word * word_count).reading_minutes == expected_minutes


@pytest.mark.parametrize(("language", "expected_title"), [("en", "English"), ("zh-CN", "Chinese")])
def test_language_is_detected_from_text(language, expected_title):
    create_article(title="English", body="Steamed buns (馒头) are mostly starch.")
    create_article(title="Chinese", body="CGM 是动态血糖监测的英文缩写。")

    assert list_titles(language=language) == [expected_title]


def test_series_is_listed_in_publication_order():
    create_article(title="First", topic="justDiagnosed")
    create_article(title="Other", topic="food")
    create_article(title="Second", topic="justDiagnosed")

    assert list_titles(topic="justDiagnosed") == ["First", "Second"]


@pytest.mark.parametrize("query", ["KETONE", "ｋｅｔｏｎｅ", " sick　ketones ", "测血酮", "don't"])
def test_search_matches_body_as_typed(query):
    create_article(title="Match", body="Don’t skip ketones on sick days. 测**血酮**")
    create_article(title="Other")

    assert list_titles(search=query) == ["Match"]


def test_search_treats_wildcard_as_text():
    create_article()

    assert list_titles(search="%") == []


def test_search_ranks_title_match_first():
    create_article(title="School")
    create_article(title="Lunch", body="At school")

    assert list_titles(search="school") == ["School", "Lunch"]


def test_search_pages_contain_each_article_once():
    author = StaffFactory()
    titles = ["Rice"] * 3 + ["Lunch"] * 22
    articles = [create_article(author=author, title=title, body="rice") for title in titles]
    client = create_client(author)

    first_page = client.get("/articles", {"search": "rice"}).json()
    params = {"search": "rice", "cursor": first_page["nextCursor"]}
    results = first_page["results"] + client.get("/articles", params).json()["results"]

    assert sorted(row["id"] for row in results) == sorted(str(row.id) for row in articles)
