"""The text and opening hours that demo listings are assembled from."""

from datetime import time

from dvorik.spaces.models import SpaceType
from dvorik.spaces.weekly_schedule import WeeklyRule

TITLES_BY_TYPE: dict[str, list[str]] = {
    SpaceType.OPEN: [
        *("Место в тихом дворе", "Дворик за шлагбаумом", "Место у подъезда"),
        *("Широкое место во дворе", "Место в закрытом дворе", "Площадка у дома"),
    ],
    SpaceType.COVERED: [
        *("Навес за воротами", "Место под навесом", "Крытая стоянка"),
        *("Навес во дворе", "Крытое место у офиса"),
    ],
    SpaceType.UNDERGROUND: [
        *("Подземный паркинг", "Тёплый паркинг", "Место у лифта"),
        *("Паркинг в новом доме", "Паркинг бизнес-центра"),
    ],
    SpaceType.GARAGE: [
        *("Тёплый гараж", "Кирпичный гараж", "Отдельный бокс"),
        *("Сухой гараж", "Просторный гараж"),
    ],
}
TITLE_ENDINGS = ["", "", "", " с охраной", " под камерами", " с удобным въездом"]

RULES = [
    "Только легковые. Не перекрывайте проезд.",
    "Паркуйтесь строго по разметке: соседнее место занято каждый день.",
    "После 22:00 не сигнальте и не прогревайте двигатель под окнами.",
    "Без прицепов и коммерческого транспорта. Мыть машину нельзя.",
    "Если задерживаетесь, напишите в чат заранее.",
    "Закрывайте за собой ворота. Курить на территории запрещено.",
    "",
]

ACCESS_INSTRUCTIONS_BY_TYPE: dict[str, str] = {
    SpaceType.OPEN: "Проезжайте в арку и наберите {code} у шлагбаума. Ваше место — № {bay}.",
    SpaceType.COVERED: "Код ворот {code}. Навес справа от въезда, место № {bay}.",
    SpaceType.UNDERGROUND: "Въезд с торца дома, код {code}. Уровень −1, место № {bay}.",
    SpaceType.GARAGE: "Бокс № {bay}. Ключ в сейфе слева от ворот, код {code}.",
}


def build_schedule(weekdays: range, from_hour: int, to_hour: int) -> list[WeeklyRule]:
    return [WeeklyRule(weekday, time(from_hour), time(to_hour)) for weekday in weekdays]


ALWAYS_OPEN = build_schedule(range(7), 0, 0)
SCHEDULES = [
    *[ALWAYS_OPEN] * 4,
    build_schedule(range(7), 7, 23),
    build_schedule(range(6), 8, 22),
    build_schedule(range(5), 9, 19),
    build_schedule(range(5), 19, 8) + build_schedule(range(5, 7), 0, 0),
]
