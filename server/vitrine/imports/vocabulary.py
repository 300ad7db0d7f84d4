"""The words that the importer recognizes, in the app's four languages."""

import re
import unicodedata

from vitrine.cabinets.models import Category
from vitrine.imports.schemas import ImportField


def normalize_word(text: str) -> str:
    """Return the letters and digits of `text`, without case or accents."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", text).casefold())


def split_words(text: str) -> list[str]:
    return [normalize_word(word) for word in text.split(",")]


# If several columns match a field, the one whose header comes first in its list is taken.
HEADERS = {
    ImportField.NAME: split_words(
        "name, HB.name, item name, product name, wine name, cigar name, tea name, watch name, nom,"
        "nom du vin, nom du produit, Bezeichnung, Weinname, Produktname, Artikelname,"
        "名称, 品名, 名字, 商品名称, 产品名称, 酒名, wine, cigar, watch, tea, vin, cigare, montre,"
        "thé, Wein, Zigarre, Uhr, Tee, 葡萄酒, 雪茄, 手表, 茶叶, item, product, title, model,"
        "article, produit, modèle, cuvée, libellé, Artikel, Produkt, Modell, Titel, 物品, 型号,"
        "désignation, vitola, description"
    ),
    ImportField.BRAND: split_words(
        "brand, HB.manufacturer, brand name, producer, winery, manufacturer, maker, make, marca,"
        "marque, producteur, domaine, fabricant, Marke, Hersteller, Weingut, Erzeuger, Produzent,"
        "Winzer, 品牌, 酒庄, 生产商, 制造商, 厂家"
    ),
    ImportField.VINTAGE: split_words("vintage, millésime, Jahrgang, 年份, year, année, Jahr"),
    ImportField.CATEGORY: split_words(
        "category, catégorie, Kategorie, 类别, 分类, 品类, type, kind, Typ, Art, 类型, 种类"
    ),
    ImportField.QUANTITY: split_words(
        "quantity, HB.quantity, user cellar count, qty, count, pieces, pcs, bottles, sticks, stock,"
        "in stock, on hand, units, quantité, qté, nombre, bouteilles, Anzahl, Menge, Stück, Stk,"
        "Stückzahl, Bestand, Flaschen, 数量, 库存, 件数, 瓶数, 支数"
    ),
    ImportField.UNIT_PRICE: split_words(
        "unit price, HB.purchase_price, price each, price per unit, price per bottle, unit cost,"
        "price per stick, price per piece, cost each, prix unitaire, Stückpreis, Einzelpreis,"
        "Preis pro Stück, Preis pro Flasche, 单价, purchase price, price paid, price, cost,"
        "prix d'achat, prix, coût, Kaufpreis, Einkaufspreis, Preis, 购买价格, 购入价, 价格"
    ),
    ImportField.CURRENCY: split_words(
        "currency, currency code, devise, monnaie, Währung, Waehrung, 货币, 币种"
    ),
    ImportField.STORED_AT: split_words(
        "stored at, HB.purchase_date, stored on, stored, stored date, date stored, purchase date,"
        "date purchased, date of purchase, purchased, purchased on, bought, acquired, date added,"
        "added, date de rangement, date de stockage, stocké le, rangé le,"
        "date d'entrée, date d'achat, acheté le,"
        "eingelagert am, eingelagert, Einlagerungsdatum, Lagerdatum, Kaufdatum, gekauft am,"
        "存放日期, 入库日期, 存入日期, 入柜日期, 购买日期, 购入日期, date, Datum, 日期"
    ),
    ImportField.CABINET: split_words(
        "cabinet, HB.location, humidor, location, storage, armoire, emplacement, cave, Schrank,"
        "Lagerort, Standort, 柜子, 位置, 存放位置"
    ),
    ImportField.NOTES: split_words(
        "notes, HB.notes, note, bottle note, personal note, comments, comment, remarks, remarques,"
        "remarque, commentaires, commentaire, Notizen, Notiz, Bemerkungen, Bemerkung, Anmerkungen,"
        "Kommentar, 备注, 笔记, description, HB.description, Beschreibung, 描述"
    ),
    ImportField.ID: ["id"],
    ImportField.CABINET_ID: ["cabinetid"],
}

CATEGORY_WORDS = {
    Category.CIGAR: "cigar, cigars, cigare, cigares, Zigarre, Zigarren, 雪茄, cigar name, vitola",
    Category.WINE: "wine, wines, vin, vins, Wein, Weine, 葡萄酒, 红酒, 酒, red wine, white wine,"
    "vin rouge, vin blanc, Rotwein, Weißwein, champagne, wine name, winery, vintage, millésime,"
    "Jahrgang, Weingut, 酒庄",
    Category.WATCH: "watch, watches, montre, montres, Uhr, Uhren, 手表, 腕表, watch name",
    Category.TEA: "tea, teas, thé, thés, Tee, Tees, 茶, 茶叶, tea name",
}
# Matches a category cell, and a header that reveals the category of the whole file.
CATEGORIES_BY_WORD = {
    word: category for category, words in CATEGORY_WORDS.items() for word in split_words(words)
}

TOTAL_WORDS = frozenset(
    split_words(
        "total, totals, subtotal, grand total, sum, total général, sous-total, somme, Summe,"
        "Gesamt, Gesamtsumme, Zwischensumme, 合计, 总计, 小计"
    )
)
LOT_WORDS = TOTAL_WORDS.union(
    split_words("box, boxes, case, cases, boîte, boîtes, caisse, caisses, Kiste, Kisten, 盒, 箱")
)
PIECE_WORDS = frozenset(
    split_words(
        "x, pc, pcs, piece, pieces, bottle, bottles, btl, stick, sticks, cigar, cigars, bouteille,"
        "bouteilles, cigares, Stk, Stück, Fl, Flasche, Flaschen, 支, 瓶, 件, 个, 只, 块, 饼"
    )
)
# Cells that stand for no value. Homebox writes an unset date as the year 1.
EMPTY_MARKERS = frozenset({"", "-", "--", "–", "—", "?", "n/a", "na", "null", "none", "0001-01-01"})
# CellarTracker's codes for a non-vintage wine and an unknown vintage.
NO_VINTAGE_MARKERS = EMPTY_MARKERS | {"1001", "9999"}
