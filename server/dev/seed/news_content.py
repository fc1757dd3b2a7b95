from dataclasses import dataclass

from dev.seed.images import Illustration


@dataclass(frozen=True)
class SeedPost:
    age_in_hours: int
    title: str
    paragraphs: list[str]
    illustrations: list[Illustration]


# Oldest first.
NEWS_POSTS = [
    SeedPost(
        24 * 19,
        "Free bicycle check every other Thursday",
        [
            "Our second-year mechanics check brakes, lights and tyres while you are in class.",
            "Leave your bicycle at the stand behind hall 2 before 08:30 and collect it after 15:00. You pay only for "
            "parts.",
        ],
        ["bicycle"],
    ),
    SeedPost(
        24 * 13,
        "New car park permits",
        [
            "The blue permits expire at the end of the month. Collect your new one at reception, Monday to Thursday "
            "from 07:30 to 14:00.",
            "Please bring your centre card and your number plate.",
        ],
        [],
    ),
    SeedPost(
        24 * 9,
        "Help us plan the courtyard garden",
        [
            "The joiners have built two raised beds. Now we need your ideas for what to grow in them.",
            "We meet on Wednesdays after lunch by the canteen door. No experience is needed, and gloves are provided.",
        ],
        ["garden"],
    ),
    SeedPost(
        24 * 6,
        "The library stays open until 19:00",
        [
            "During the exam period you can study longer from Monday to Thursday.",
            "The two group rooms can be booked for up to two hours at https://library.example.org/rooms.",
        ],
        ["library"],
    ),
    SeedPost(
        24 * 3,
        "The new robotics lab is open",
        [
            "Six work cells are ready for the mechatronics classes from Monday.",
            "Each cell has a six-axis arm, a conveyor and its own measuring bench. The electronics classes wired the "
            "safety circuits as their autumn project.",
            "Everyone is welcome to look around on Friday from 13:00. Please wear safety shoes.",
        ],
        ["robot_arm", "circuit", "waveform"],
    ),
    SeedPost(
        1,
        "24 employers at the spring job fair",
        [
            "Bring your CV on 4 March. The counselling team offers practice interviews the week before.",
            "Companies from metalwork, electronics, logistics and care will be in the main hall from 09:00 to 15:00. "
            "Many have work placements to offer for the summer.",
            "See who is coming at https://jobfair.example.org, or write to counselling@example.org to book a practice "
            "interview.",
        ],
        ["job_fair"],
    ),
]

DRAFT_POST = SeedPost(
    20,
    "Open day: volunteers wanted",
    ["We are looking for trainees to show visitors around the workshops."],
    ["robot_arm"],
)

MENU_NOTE = "Lunch is served from 11:45 to 13:30. Ask at the counter about allergens."

# Monday to Friday, by the number of weeks from now.
MENUS = {
    -1: [
        "Shepherd’s pie with peas\nStuffed peppers (vegan)\nVanilla pudding",
        "Turkey schnitzel with potato salad\nSpinach lasagne (vegetarian)\nPear compote",
        "Chilli con carne\nChilli with three beans (vegan)\nYoghurt with honey",
        "Chicken noodle stir-fry\nPotato and leek soup (vegan)\nCarrot cake",
        "Fish cakes with dill sauce\nCheese omelette (vegetarian)\nFresh fruit",
    ],
    0: [
        "Spaghetti bolognese\nRoast vegetable couscous (vegan)\nChocolate mousse",
        "Chicken curry with basmati rice\nLentil bake with roast carrots (vegan)\nApple crumble",
        "Beef goulash with dumplings\nMushroom risotto (vegetarian)\nFruit salad",
        "Lamb kofta with flatbread\nFalafel with hummus (vegan)\nRice pudding",
        "Baked pollock with new potatoes\nPizza margherita (vegetarian)\nLemon cake",
    ],
    1: [
        "Meatballs with mashed potato\nChickpea stew (vegan)\nBerry yoghurt",
        "Roast chicken with root vegetables\nGnocchi with pesto (vegetarian)\nBanana bread",
        "Beef burrito\nSweet potato curry (vegan)\nPlum tart",
        "Turkey and leek pie\nMacaroni cheese (vegetarian)\nOrange jelly",
        "Salmon with spinach\nVegetable paella (vegan)\nBrownie",
    ],
}
