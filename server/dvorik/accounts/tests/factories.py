import factory
from rest_framework.test import APIClient

from dvorik.accounts.models import Session, User, Vehicle
from dvorik.accounts.tokens import issue_session_token


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    phone = factory.Sequence(lambda index: f"+7916{index:07}")
    name = factory.Sequence(lambda index: f"User {index}")


class VehicleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Vehicle

    user = factory.SubFactory(UserFactory)
    plate = factory.Sequence(lambda index: f"А{index % 1000:03}ВС77")


def create_session_token(user):
    return issue_session_token(session=Session.objects.create(user=user))


def create_api_client(user):
    return APIClient(headers={"Authorization": f"Bearer {create_session_token(user)}"})
