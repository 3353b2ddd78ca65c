"""Two weeks of deliveries at the front desk."""

from datetime import timedelta

from dev.seed.product_images import draw_product
from dev.seed.world import World
from varanda.packages.models import Package
from varanda.packages.service import register_packages

CARRIERS = ["Mercado Livre", "Correios", "Amazon", "Shopee", "Magalu", "Jadlog"]
WAITING_HOURS = [1, 3, 5, 22, 27, 80, 125]
COLLECTED_HOURS = range(4, 340, 14)


def seed(world: World) -> None:
    def build_package(hours_ago: int) -> Package:
        return Package(
            unit_id=world.random.choice(world.units[1:]).id,
            carrier=world.random.choice(CARRIERS),
            created_at=world.get_past(hours=hours_ago),
            is_reminded=hours_ago >= 72,
        )

    packages = [build_package(hours) for hours in (*COLLECTED_HOURS, *WAITING_HOURS)]
    for index, package in enumerate(packages[: len(COLLECTED_HOURS)]):
        package.collected_at = package.created_at + timedelta(hours=3)
        package.confirmed_by = world.concierge.user_id
        if index % 9 == 5:
            package.unit_id = world.resident.unit_ids[0]
    with world.override_clock(world.get_past(days=4)):
        register_packages(world.concierge, packages)

    own = Package(
        unit_id=world.resident.unit_ids[0],
        carrier="Mercado Livre",
        note="Caixa grande, prateleira 2",
        photo_id=world.store_image(world.concierge.user_id, draw_product("carton")),
    )
    with world.override_clock(world.get_past(hours=2)):
        register_packages(world.concierge, [own])
