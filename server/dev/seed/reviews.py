from datetime import datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

from django.db.models import Q
from django.utils import timezone

from dev.seed.booking_builder import build_booking, save_bookings
from dev.seed.spaces import CENTRAL_SPACE_TITLE
from dev.seed.users import OWNER_PHONE, get_residents
from dvorik.accounts.models import User
from dvorik.bookings.models import BookingStatus
from dvorik.reviews.models import Review
from dvorik.reviews.services import update_ratings
from dvorik.spaces.models import Space, SpaceStatus

# The number of reviews of a space, and how often each number occurs.
REVIEW_COUNT_WEIGHTS = {0: 14, 1: 20, 2: 22, 3: 18, 5: 14, 9: 9, 32: 3}
FEATURED_REVIEW_COUNT = 36
RATING_WEIGHTS = {5: 76, 4: 19, 3: 4, 2: 1}
TEXTS_BY_RATING = {
    5: [
        "Всё как на фото. Инструкция понятная, заезд занял минуту.",
        "Широкое место, кроссовер встал без труда.",
        "Владелец отвечает быстро. Буду бронировать ещё.",
        "Тихо, чисто, вечером хорошо освещено.",
        "Дешевле городской парковки, и не нужно кружить по кварталу.",
        "Паркуюсь здесь каждую неделю, место всегда свободно.",
        "Очень выручило: до офиса пять минут пешком.",
        "Спасибо, всё отлично!",
        "Оставлял машину на весь день, вернулся — всё в порядке.",
        "Нашла с первого раза, по фотографиям всё понятно.",
        "Снег убран, выезжать удобно.",
        "Приезжали в театр: успели и припарковаться, и выпить кофе.",
        "Понадобился ещё час, продлил прямо из приложения.",
        "Спокойный двор, соседи не возражают.",
        "Рядом поликлиника, с ребёнком очень удобно.",
        "Забронировал за десять минут до приезда, всё сработало.",
        "Есть где развернуться, двери открываются полностью.",
        "Второй раз здесь, и снова без сюрпризов.",
        "За эти деньги лучше в районе не найти.",
        "",
    ],
    4: [
        "Хорошее место, но въезд с первого раза легко пропустить.",
        "Удобно, хотя для большой машины тесновато.",
        "Код сработал со второй попытки, в остальном без замечаний.",
        "После дождя у въезда лужа, а так всё хорошо.",
        "Навигатор ведёт к соседнему дому, читайте инструкцию.",
        "Утром на выезде небольшая очередь.",
        "",
    ],
    3: ["Сосед встал слишком близко, дверь открылась с трудом.", "Узкий проезд и мало света."],
    2: ["Место было занято, пришлось ждать двадцать минут."],
}


def choose_weighted(random: Random, weights: dict[int, int]) -> int:
    return random.choices(list(weights), list(weights.values()))[0]


def build_review(random: Random, *, space: Space, author: User, week_count: int) -> Review:
    """Return a review of a completed booking in the opening hours of `week_count` weeks ago."""
    rule = random.choice(space.availability_rules.all())
    today = timezone.localdate()
    day = today - timedelta(weeks=week_count, days=today.weekday() - rule.weekday)
    start = datetime.combine(day, rule.from_time, ZoneInfo(space.time_zone))
    booking = build_booking(
        space=space,
        driver=author,
        start=start + timedelta(hours=random.randint(0, 4)),
        hour_count=random.randint(1, 6),
        status=BookingStatus.COMPLETED,
        created_at=start - timedelta(days=1),
    )
    rating = choose_weighted(random, RATING_WEIGHTS)
    return Review(
        booking=booking,
        author=author,
        space=space,
        rating=rating,
        created_at=booking.end + timedelta(hours=1),
    )


def assign_texts(random: Random, reviews: list[Review]) -> None:
    """Use each text at most once. The reviews that remain have a rating only."""
    for rating, texts in TEXTS_BY_RATING.items():
        rated_reviews = [review for review in reviews if review.rating == rating]
        for review, text in zip(rated_reviews, random.sample(texts, len(texts)), strict=False):
            review.text = text


def seed_reviews() -> None:
    residents = get_residents()
    if Review.objects.filter(author__in=residents).exists():
        return
    random = Random("reviews")
    spaces = Space.objects.filter(
        Q(owner__in=residents) | Q(owner__phone=OWNER_PHONE), status=SpaceStatus.APPROVED
    )
    reviews = []
    for space in spaces.select_related("owner").prefetch_related("availability_rules"):
        is_featured = space.title == CENTRAL_SPACE_TITLE or space.owner.phone == OWNER_PHONE
        review_count = (
            FEATURED_REVIEW_COUNT if is_featured else choose_weighted(random, REVIEW_COUNT_WEIGHTS)
        )
        authors = random.sample([user for user in residents if user != space.owner], review_count)
        space_reviews = [
            build_review(random, space=space, author=author, week_count=week_count)
            for week_count, author in enumerate(authors, start=2)
        ]
        assign_texts(random, space_reviews)
        reviews += space_reviews
    save_bookings([review.booking for review in reviews])
    Review.objects.bulk_create(reviews)
    update_ratings(space_ids=[space.id for space in spaces])
