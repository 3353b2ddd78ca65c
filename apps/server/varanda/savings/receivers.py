from varanda.savings.alerts import refresh_alerts
from varanda.spending.ledger import spending_changed

spending_changed.connect(refresh_alerts)
