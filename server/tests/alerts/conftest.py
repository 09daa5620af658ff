import pytest

from tests.support.rules import update_settings


@pytest.fixture(autouse=True)
async def refund_keyword(admin):
    await update_settings(admin, keywords=["refund"])
