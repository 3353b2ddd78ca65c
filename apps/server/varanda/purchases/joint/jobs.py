from datetime import timedelta

from varanda.core.jobs import job
from varanda.purchases.joint.models import JointPurchase
from varanda.purchases.joint.service import build_participant_audience, close_joint_purchase
from varanda.purchases.lifecycle import announce_last_days, close_due_campaigns


@job(every=timedelta(minutes=1))
def close_due_joint_purchases() -> None:
    close_due_campaigns(JointPurchase, close_joint_purchase)


@job(every=timedelta(minutes=5))
def announce_joint_purchase_last_days() -> None:
    announce_last_days(JointPurchase, build_participant_audience)
