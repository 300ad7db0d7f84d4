import pytest

from tests.fixtures.collection import get_json, patch_json

RATE = {"fromCurrency": "EUR", "toCurrency": "USD", "rate": "1.0850", "date": "2027-03-01"}


async def test_new_account_has_the_default_preferences(owner):
    expected = {
        "displayCurrency": None,
        "exchangeRates": [],
        "appearance": "system",
        "alertEmailsEnabled": True,
    }

    assert (await get_json(owner, "/me")).items() >= expected.items()


async def test_preferences_reach_a_second_phone(owner, sign_in):
    changes = {
        "displayCurrency": "USD",
        "exchangeRates": [RATE],
        "appearance": "dark",
        "alertEmailsEnabled": False,
    }

    await patch_json(owner, "/me", **changes)

    assert (await get_json(await sign_in(), "/me")).items() >= changes.items()


async def test_rates_are_replaced_whole(owner):
    await patch_json(owner, "/me", exchangeRates=[RATE])
    rates = [RATE | {"fromCurrency": "GBP"}]

    assert (await patch_json(owner, "/me", exchangeRates=rates))["exchangeRates"] == rates


async def test_display_currency_can_be_cleared(owner):
    await patch_json(owner, "/me", displayCurrency="USD")

    assert (await patch_json(owner, "/me", displayCurrency=None))["displayCurrency"] is None


@pytest.mark.parametrize(
    "rates",
    [
        [RATE | {"rate": "0.00"}],
        [RATE | {"rate": "-1"}],
        [RATE | {"rate": 1.08}],
        [RATE | {"fromCurrency": "USD"}],
        [RATE, RATE],
    ],
)
async def test_invalid_rates_are_refused(owner, rates):
    assert (await owner.patch("/me", json={"exchangeRates": rates})).status_code == 422
