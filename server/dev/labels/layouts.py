"""Random nutrition tables in the Chinese, US and European layouts, with their expected readings."""

from dataclasses import dataclass
from random import Random

from nutrition_labels.reading import Basis

KJ_PER_KCAL = 4.184
EUROPEAN_TERMS = [
    "Typical values|per|portion|Energy|Fat|Carbohydrate|of which sugars|Protein|Salt",
    "Nährwerte|pro|Portion|Energie|Fett|Kohlenhydrate|davon Zucker|Eiweiß|Salz",
    "Valeurs moyennes|pour|portion|Énergie|Matières grasses|Glucides|dont sucres|Protéines|Sel",
    "Valores medios|por|ración|Energía|Grasas|Hidratos de carbono|azúcares|Proteínas|Sal",
    "Valori medi|per|porzione|Energia|Grassi|Carboidrati|di cui zuccheri|Proteine|Sale",
    "Voedingswaarde|per|portie|Energie|Vetten|Koolhydraten|waarvan suikers|Eiwitten|Zout",
]


@dataclass(frozen=True)
class Nutrients:
    carbs_g: float
    sugars_g: float
    protein_g: float
    fat_g: float

    @property
    def energy_kcal(self) -> float:
        return 4 * (self.carbs_g + self.protein_g) + 9 * self.fat_g

    def scale_to(self, size: int, *, digit_count: int = 1) -> "Nutrients":
        return Nutrients(*(round(grams * size / 100, digit_count) for grams in vars(self).values()))


@dataclass(frozen=True)
class Product:
    per_100: Nutrients
    serving_size: int
    unit: str

    @property
    def basis(self) -> Basis:
        return Basis.PER_100_ML if self.unit == "ml" else Basis.PER_100_G


@dataclass(frozen=True)
class Label:
    title: str
    rows: list[list[str]]
    carbs_g: float
    basis: Basis
    serving_size: int | None = None


def build_label(random: Random) -> Label:
    layouts = [build_mainland_label] * 3 + [build_taiwan_label]
    layouts += [build_us_label] * 3 + [build_european_label] * 3
    return random.choice(layouts)(build_product(random), random)


def build_product(random: Random) -> Product:
    if random.random() < 0.3:
        carbs_g, other_g = random.uniform(0.5, 14), random.uniform(0, 7)
        serving_size, unit = random.choice([200, 240, 250, 330]), "ml"
    else:
        carbs_g = random.uniform(2, 85)
        other_g = random.uniform(3, min(50, 97 - carbs_g))
        serving_size, unit = random.choice([15, 25, 28, 30, 39, 45, 55, 85, 125]), "g"
    protein_g = other_g * random.uniform(0.15, 0.7)
    nutrients = Nutrients(carbs_g, carbs_g * random.random(), protein_g, other_g - protein_g)
    return Product(nutrients.scale_to(100), serving_size, unit)


def build_mainland_label(product: Product, random: Random) -> Label:
    units = random.choice([{"g": "克", "ml": "毫升"}, {"g": "g", "ml": "mL"}])
    is_per_serving = random.random() < 0.25
    size = product.serving_size if is_per_serving else 100
    size_text = f"{size}{units[product.unit]}"
    values = product.per_100.scale_to(size)
    energy = f"{values.energy_kcal * KJ_PER_KCAL:.0f}{'kJ' if units['g'] == 'g' else '千焦'}"
    rows = [
        ["项目", f"每份（{size_text}）" if is_per_serving else f"每{size_text}", "NRV%"],
        ["能量", energy, f"{values.energy_kcal / 2000:.0%}"],
        ["蛋白质", f"{values.protein_g}{units['g']}", f"{values.protein_g / 60:.0%}"],
        ["脂肪", f"{values.fat_g}{units['g']}", f"{values.fat_g / 60:.0%}"],
        ["碳水化合物", f"{values.carbs_g}{units['g']}", f"{values.carbs_g / 300:.0%}"],
        ["—糖", f"{values.sugars_g}{units['g']}", ""],
        ["钠", "120mg", "6%"],
    ]
    if is_per_serving:
        return Label("营养成分表", rows, values.carbs_g, Basis.PER_SERVING, size)
    return Label("营养成分表", rows, values.carbs_g, product.basis)


def build_taiwan_label(product: Product, random: Random) -> Label:
    unit = "毫升" if product.unit == "ml" else "公克"
    columns = [product.per_100.scale_to(product.serving_size), product.per_100]
    rows = [
        [f"每一份量 {product.serving_size}{unit}", "", ""],
        [f"本包裝含 {random.randint(1, 9)}份", "", ""],
        ["", "每份", f"每100{unit}"],
        ["熱量", *(f"{column.energy_kcal:.0f}大卡" for column in columns)],
        ["蛋白質", *(f"{column.protein_g}公克" for column in columns)],
        ["脂肪", *(f"{column.fat_g}公克" for column in columns)],
        ["碳水化合物", *(f"{column.carbs_g}公克" for column in columns)],
        ["  糖", *(f"{column.sugars_g}公克" for column in columns)],
    ]
    return Label("營養標示", rows, product.per_100.carbs_g, product.basis, product.serving_size)


def build_us_label(product: Product, random: Random) -> Label:
    values = product.per_100.scale_to(product.serving_size, digit_count=0)
    measure = random.choice(["1 cup", "2/3 cup", "1 package"])
    name = random.choice(["Total Carbohydrate", "Total Carb."])
    rows = [
        [f"{random.randint(2, 12)} servings per container", ""],
        ["Serving size", f"{measure} ({product.serving_size}{product.unit})"],
        ["Amount per serving", ""],
        ["Calories", f"{round(values.energy_kcal / 5) * 5}"],
        ["", "% Daily Value*"],
        [f"Total Fat {values.fat_g:.0f}g", f"{values.fat_g / 78:.0%}"],
        ["Sodium 160mg", "7%"],
        [f"{name} {values.carbs_g:.0f}g", f"{values.carbs_g / 275:.0%}"],
        ["    Dietary Fiber 0g", "0%"],
        [f"    Total Sugars {values.sugars_g:.0f}g", ""],
        [f"Protein {values.protein_g:.0f}g", ""],
    ]
    return Label("Nutrition Facts", rows, values.carbs_g, Basis.PER_SERVING, product.serving_size)


def build_european_label(product: Product, random: Random) -> Label:
    terms = random.choice(EUROPEAN_TERMS)
    title, per, portion, energy, fat, carbs, sugars, protein, salt = terms.split("|")
    separator = "." if terms == EUROPEAN_TERMS[0] else ","
    suffix = random.choice(["g", " g"])
    serving_size = random.choice([None, product.serving_size, product.serving_size])
    columns = {f"{per} 100 {product.unit}": product.per_100}
    if serving_size:
        heading = f"{portion} ({serving_size} {product.unit})"
        columns[heading] = product.per_100.scale_to(serving_size)

    def build_row(name: str, attribute: str) -> list[str]:
        amounts = [f"{getattr(column, attribute):g}{suffix}" for column in columns.values()]
        return [name, *(amount.replace(".", separator) for amount in amounts)]

    rows = [
        ["", *columns],
        [energy, *(f"{column.energy_kcal * KJ_PER_KCAL:.0f} kJ" for column in columns.values())],
        ["", *(f"{column.energy_kcal:.0f} kcal" for column in columns.values())],
        build_row(fat, "fat_g"),
        build_row(carbs, "carbs_g"),
        build_row(f"  {sugars}", "sugars_g"),
        build_row(protein, "protein_g"),
        [salt, *[f"<0{separator}1{suffix}"] * len(columns)],
    ]
    return Label(title, rows, product.per_100.carbs_g, product.basis, serving_size)
