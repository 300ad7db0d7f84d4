from tests.imports.support import get_values, parse_file


def test_cellar_tracker_list_leaves_out_pending_wines():
    preview = parse_file(
        "iWine\tQuantity\tPending\tPrice\tCurrency\tVintage\tWine\tProducer\tDesignation\n"
        "1\t0\t6\t40\tEUR\t2022\tMorgon\tLapierre\tUnknown\n"
        "2\t4\t2\t31.1275\tEUR\t2019\tChinon\tBaudry\tUnknown\n"
    )

    values = get_values(preview, "name", "brand", "category", "quantity", "unitPrice", "currency")
    assert values == [("Chinon 2019", "Baudry", "wine", 4, "31.13", "EUR")]
    assert preview["pendingCount"] == 1


def test_cellar_tracker_inventory_merges_identical_bottles():
    preview = parse_file(
        "iWine\tBarcode\tLocation\tSize\tPrice\tPurchaseDate\tVintage\tWine\n"
        "1\t01\tRack\t750ml\t30\t3/4/2026\t2019\tChinon\n"
        "1\t02\tRack\t1.5L\t30\t3/4/2026\t2019\tChinon\n"
        "1\t03\t(pending)\t750ml\t30\t3/4/2026\t2019\tChinon\n"
        "1\t04\tRack\t750ml\t30\t3/4/2026\t2019\tChinon\n"
    )

    assert get_values(preview, "quantity", "storedAt") == [(2, "2026-03-04"), (1, "2026-03-04")]


def test_cellar_tracker_placeholder_vintages_are_left_out():
    preview = parse_file("iWine,Vintage,Wine\n1,1001,Brut\n2,9999,Tawny\n")

    assert get_values(preview, "name") == ["Brut", "Tawny"]


def test_vivino_cellar():
    preview = parse_file(
        "Winery,Wine name,Vintage,Region,Wine type,User cellar count\n"
        "Baudry,Les Granges,2019,Loire,Red Wine,3\n"
    )

    values = get_values(preview, "name", "brand", "category", "quantity")
    assert (preview["source"], values) == ("vivino", [("Les Granges 2019", "Baudry", "wine", 3)])


def test_homebox_export():
    preview = parse_file(
        "HB.name,HB.manufacturer,HB.quantity,HB.purchase_price,HB.purchase_date,HB.notes\n"
        "Diver,Seiko,2,310.5,2025-06-01,Serviced\n"
        "Field,,1,0,0001-01-01,\n"
    )

    assert get_values(preview, "name", "brand", "quantity", "unitPrice", "storedAt", "notes") == [
        ("Diver", "Seiko", 2, "310.50", "2025-06-01", "Serviced"),
        ("Field", "", 1, "0.00", "2027-03-10", None),
    ]


def test_french_headers_in_any_case_and_order():
    preview = parse_file("QUANTITE;prix d’achat;Marque;NOM\n2;9,90;Mariage;Marco Polo\n")

    values = get_values(preview, "name", "brand", "quantity", "unitPrice")
    assert values == [("Marco Polo", "Mariage", 2, "9.90")]


def test_cellar_tracker_list_saved_again_by_a_spreadsheet():
    preview = parse_file(
        "IWINE;QUANTITY;PENDING;VINTAGE;WINE\n1;0.0;6.0;2022.0;Morgon\n2;4.0;0.0;2,019;Chinon\n"
    )

    assert get_values(preview, "name", "quantity") == [("Chinon 2019", 4)]


def test_cellar_tracker_price_with_a_possible_group_separator_raises_a_question():
    preview = parse_file("iWine\tPrice\tWine\n1\t3.500\tChinon\n")

    assert (preview["items"], preview["questions"][0]["sample"]) == ([], "3.500")
