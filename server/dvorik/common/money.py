from decimal import Decimal

from django.utils.formats import number_format


def format_money(kopecks: int) -> str:
    decimal_count = 2 if kopecks % 100 else 0
    rubles = number_format(Decimal(kopecks) / 100, decimal_count, force_grouping=True)
    return f"{rubles}\N{NO-BREAK SPACE}₽"
