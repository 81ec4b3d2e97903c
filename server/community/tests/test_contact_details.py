import pytest

from community.contact_details import find_contact_kind


@pytest.mark.parametrize(
    "text",
    [
        "13800138000",
        "加我13800138000详聊",
        "138 0013 8000",
        "138 - 0013 - 8000",
        "138.0013.8000",
        "138，0013，8000",
        "138\n0013\n8000",
        "1 3 8 0 0 1 3 8 0 0 0",
        "１３８００１３８０００",
        "138\u200b0013\u200b8000",
        "①③⑧00①③⑧000",
        "1\ufe0f\u20e33\ufe0f\u20e3800138000",
        "幺三八零零一三八零零零",
        "+86 138 0013 8000",
        "008613800138000",
        "010-6552 9988",
        "电话65529988",
        "400-800-1234",
        "(202) 555-0143",
        "202.555.0143",
        "+44 20 7946 0958",
        "07700 900123",
        "call 13800138000 24 hours a day",
        "5.6 13800138000",
        "2026-01-05 138 0013 8000",
    ],
)
def test_finds_phone_number(text):
    assert find_contact_kind(text) == "phoneNumber"


@pytest.mark.parametrize(
    "text",
    [
        "https://example.test",
        "www.example.test",
        "example.com",
        "EXAMPLE.NET",
        "请看example.cn了解",
        "ｅｘａｍｐｌｅ．ｃｏｍ",
        "example。com",
        "example点com",
        "example . com",
        "example . net",
        "e x a m p l e . c o m",
        "example dot com",
        "example[.]com",
        "example.shop",
        "example.gl/offer",
        "seller@example.org",
    ],
)
def test_finds_link(text):
    assert find_contact_kind(text) == "link"


@pytest.mark.parametrize(
    "text",
    [
        "5.6 7.8 10.2",
        "5.6 7.8 10.2 13.1 9.0 6.1 4.0",
        "5,6 7,8 10,2 13,1 9,0",
        "5.0,7.1,10.2,13.1,9.0",
        "５．６ ７．８ １０．２ １３．１ ９．０",
        "138 145 162 98",
        "202, 185, 143, 110, 96 mg/dL",
        "45 60 15 30 20 g",
        "2026-01-05",
        "2026-01-05 07:30 138",
        "05/01/2026 - 19/01/2026",
        "2026.1.5-2026.1.19",
        "20260105",
        "2026年1月5日 7点30分",
        "07:00 120 09:00 180 12:00 95",
        "2019 2020 2021",
        "1500-1800 kcal and 8000-10000 steps",
        "0.025 0.050 0.075 units",
        "Call 120 or 911",
        "30 g of carbs. Net carbs are lower.",
        "We changed the pump.Site looks fine.",
        "It was high.Come on",
        "e.g. 5.6 mmol/L at 7 a.m.",
        "很好用。app里可以查",
        "星期一二三四五都要带",
    ],
)
def test_accepts_text_without_contact_details(text):
    assert find_contact_kind(text) is None
