# Changes to SR28 rows, by food number.
#   fill_from: another row for the same food, which supplies missing nutrients in proportion to protein
#   unknown:   nutrients to discard

"16222": {fill_from: "16120"} # unsweetened soya milk
"16252": {fill_from: "16120"} # plain soya yogurt
"16253": {fill_from: "16120"} # strawberry soya yogurt
"16158": {fill_from: "16137"} # hummus
"16174": {fill_from: "16114"} # cooked tempeh

# Land plants make neither DHA nor B12, so these values would overstate a vegan's intake.
"20035": {unknown: [dha]} # dry quinoa
"20137": {unknown: [dha]} # cooked quinoa
"19056": {unknown: [b12]} # plain tortilla chips
