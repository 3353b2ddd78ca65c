from datetime import timedelta

from varanda.core.jobs import job
from varanda.purchases.audiences import build_resident_audience
from varanda.purchases.campaigns import close_purchase
from varanda.purchases.lifecycle import announce_last_days, close_due_campaigns
from varanda.purchases.models import GroupPurchase


@job(every=timedelta(minutes=1))
def close_due_group_purchases() -> None:
    close_due_campaigns(GroupPurchase, close_purchase)


@job(every=timedelta(minutes=5))
def announce_group_purchase_last_days() -> None:
    announce_last_days(GroupPurchase, build_resident_audience)
