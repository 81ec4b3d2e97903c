"""The fictional feed. An author is a key of the members that dev.demo.community creates."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from PIL import Image

from dev.demo import community_pictures as pictures


@dataclass(frozen=True)
class DemoPost:
    author: str
    topic: str
    text: str
    age_hours: float
    like_count: int = 0
    comments: Sequence[tuple[str, str]] = ()
    draw_functions: Sequence[Callable[[], Image.Image]] = ()
    report_reasons: Sequence[str] = ()


DEMO_POSTS = [
    DemoPost(
        "dietitian",
        "food",
        "Weigh your usual rice bowl once and save it as a portion. After that, counting dinner "
        "takes seconds.",
        age_hours=2,
        like_count=48,
        draw_functions=[
            pictures.draw_rice_bowl,
            pictures.draw_noodle_bowl,
            pictures.draw_dumplings,
        ],
        comments=[
            ("parent", "Ours held 40 g more rice than I thought. That explains a few evenings!"),
            ("student", "We did the same with Grandma’s bowls, so weekends are easier too."),
            ("dietitian", "Good idea. Weigh it cooked, the way it reaches the table."),
        ],
    ),
    DemoPost(
        "parent",
        "school",
        "First week back at school. What did you put in the kit for the classroom?",
        age_hours=5,
        like_count=21,
        draw_functions=[pictures.draw_school_kit],
        comments=[
            ("guardian", "Juice boxes, a spare meter, and a one-page plan with a photo on it."),
            ("nurse", "Add glucagon, and ask that at least two adults know where it is kept."),
            ("runner", "A second kit for the sports hall saved me more than once."),
            ("parent", "Thank you all. Packing it tonight."),
        ],
    ),
    DemoPost(
        "mother",
        "justDiagnosed",
        "确诊第 30 天。今天孩子第一次自己测了血糖，还反过来安慰我说“一点都不疼”。我们都在慢慢学。",
        age_hours=8,
        like_count=56,
        comments=[
            ("father", "第一个月最难，你们已经走过来了。"),
            ("counsellor", "孩子很勇敢，你也是。"),
        ],
    ),
    DemoPost(
        "runner",
        "exercise",
        "Twelve years with type 1, and today I finished my first half marathon.",
        age_hours=26,
        like_count=60,
        draw_functions=[pictures.draw_trail, pictures.draw_medal],
        comments=[("parent", "I showed this to my son. He wants to know your time!")],
    ),
    DemoPost(
        "doctor",
        "justDiagnosed",
        "A reading is information, not a mark out of ten. Before a clinic visit, write down the "
        "three things that puzzled you most. They are the best place for us to start.",
        age_hours=31,
        like_count=44,
        comments=[("mother", "这句话我要贴在冰箱上。")],
    ),
    DemoPost(
        "counsellor",
        "feelings",
        "夜里起来测血糖的爸爸妈妈，也要记得照顾自己。和家人排个班，哪怕每周只睡一个整觉，都很有帮助。",
        age_hours=50,
        like_count=39,
    ),
    DemoPost(
        "guardian",
        "everyday",
        "Our first camping trip since diagnosis. We packed twice the supplies we needed, and "
        "nobody thought about diabetes while the stars were out.",
        age_hours=75,
        like_count=52,
        draw_functions=[pictures.draw_campsite],
        comments=[("runner", "Twice the supplies is exactly the right amount.")],
    ),
    DemoPost(
        "nurse",
        "devices",
        "If the sensor says one thing and your child looks like another, believe your child. "
        "Wash and dry their hands, then check with a meter.",
        age_hours=98,
        like_count=35,
    ),
    DemoPost(
        "father",
        "school",
        "开学前和班主任、校医聊了二十分钟，留了一页低血糖处理卡。老师说这样她心里也踏实多了。",
        age_hours=125,
        like_count=27,
    ),
    DemoPost(
        "student",
        "feelings",
        "Told my new flatmates about my diabetes. There is now a shelf in our kitchen labelled "
        "“emergency juice, do not drink”.",
        age_hours=190,
        like_count=41,
    ),
    DemoPost(
        "father",
        "everyday",
        "周六上午在公园办糖友家庭野餐，报名请看 example.com/picnic",
        age_hours=3,
    ),
    DemoPost(
        "seller",
        "everyday",
        "Huge discounts on our miracle tea, this week only. Message me to order!",
        age_hours=6,
        report_reasons=["spam", "spam", "harmfulAdvice"],
    ),
]
