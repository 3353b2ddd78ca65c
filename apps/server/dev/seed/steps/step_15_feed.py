"""Notices, posts, a poll, comments and one reported post."""

from collections.abc import Sequence

from dev.seed.scenery import draw_ipe_tree, draw_sunset
from dev.seed.world import World
from varanda.feed import notices, posts
from varanda.feed.models import Post, ReportReason
from varanda.feed.schemas import NoticeInput, PostInput

# Hours ago, title, text, whether it is pinned and urgent.
NOTICES = [
    (
        900,
        "Dedetização nas áreas comuns",
        "Na quinta-feira, das 8h às 12h. Mantenha os pets dentro de casa durante a aplicação.",
        False,
    ),
    (
        170,
        "Assembleia ordinária no fim do mês",
        "Às 19h30 no salão de festas. Na pauta: prestação de contas e orçamento do ano.",
        False,
    ),
    (
        2,
        "Sem água amanhã, das 9h às 13h",
        "As duas caixas-d'água serão limpas. Reserve hoje à noite o que for precisar.",
        True,
    ),
]
# Hours ago, text, comments.
POSTS = [
    (400, "Acabamos de nos mudar para cá. Um abraço a todos os vizinhos!", ["Boas-vindas!"]),
    (210, "Doo um berço em ótimo estado, com colchão. É só retirar.", ["Tenho interesse!"]),
    (
        75,
        "Alguém indica um professor de violão para criança?",
        ["Meu filho tem aula no bloco C e adora. Te mando o contato.", "Também queria!"],
    ),
    (30, "Achei uma chave com chaveiro azul perto da piscina. Deixei na portaria.", ["É minha!"]),
]


def add_post(world: World, hours_ago: int, details: PostInput, comments: Sequence[str]) -> Post:
    author, *others = world.neighbors[hours_ago % 50 :]
    with world.override_clock(world.get_past(hours=hours_ago)):
        post = posts.create_post(author, details)
    with world.override_clock(world.get_past(hours=hours_ago - 1)):
        for neighbor, text in zip(others, comments, strict=False):
            posts.add_comment(neighbor, post.id, text)
        for neighbor in others[: world.random.randint(2, 14)]:
            posts.set_like(neighbor, post.id, is_liked=True)
    return post


def seed(world: World) -> None:
    for hours_ago, title, text, is_urgent in NOTICES:
        details = NoticeInput(title=title, text=text, pinned=is_urgent, urgent=is_urgent)
        with world.override_clock(world.get_past(hours=hours_ago)):
            notice = notices.publish_notice(world.manager, details)
            for neighbor in world.neighbors[: 61 if is_urgent else 20]:
                notices.mark_read(neighbor, notice.id)

    for hours_ago, text, comments in POSTS:
        add_post(world, hours_ago, PostInput(text=text), comments)

    pictures = [
        draw_ipe_tree(("#F7C531", "#F2AE1C", "#FFDD6B")),
        draw_sunset(),
        draw_ipe_tree(("#EE7FB4", "#D95C9B", "#F8AFD2")),
    ]
    photo_ids = [world.store_image(world.neighbors[9].user_id, image) for image in pictures]
    text = "Os ipês do jardim floriram, e o pôr do sol do terraço não ficou atrás."
    add_post(world, 9, PostInput(text=text, photo_ids=photo_ids), ["Que lindo!", "Melhor época."])

    question = PostInput(
        text="Qual o melhor dia para o mutirão da horta?",
        poll_options=["Sábado de manhã", "Domingo à tarde"],
    )
    poll = add_post(world, 5, question, ["Levo as mudas de manjericão."])
    for index, member in enumerate([world.resident, *world.neighbors[:24]]):
        posts.set_vote(member, poll.id, int(index % 3 == 2))

    advert = add_post(world, 120, PostInput(text="Renda extra garantida! Chame no privado."), [])
    posts.report_post(world.neighbors[0], advert.id, ReportReason.SPAM)
