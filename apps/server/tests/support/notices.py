def publish_notice(building, **details):
    """Publish a notice in `building` as its manager, and return the notice's path."""
    body = {"title": "Water off", "text": "From 9 to 13.", "condoIds": [building.id], **details}
    (post_id,) = building.manager.post("/notice-broadcasts", body)["postIds"]
    return f"/posts/{post_id}"
