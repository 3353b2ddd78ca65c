REPAIR = {
    "category": "maintenance",
    "description": "Pipe repair",
    "amountCents": 38_000,
    "date": "2027-01-09",
}


def record_expense(manager, path):
    (expense,) = manager.post(f"{path}/expenses", REPAIR)["expenses"]
    return f"/expenses/{expense['id']}"


def test_request_lists_its_expense(manager, resident, path):
    record_expense(manager, path)

    assert [expense["amountCents"] for expense in resident.get(path)["expenses"]] == [38_000]


def test_expense_links_to_its_request(manager, neighbor, path):
    expense = neighbor.get(record_expense(manager, path))

    assert (expense["sourceTitle"], expense["sourcePath"]) == ("Plumbing · Garage", path)


def test_expense_of_a_private_request_names_only_the_category(manager, neighbor, private_path):
    assert neighbor.get(record_expense(manager, private_path))["sourceTitle"] == "Plumbing"
