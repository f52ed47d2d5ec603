# Colours of the mixtures, roles and groups when a recipe has no such ingredient.
defaults:
  sauce: "#e6b562"
  blend: "#ecc98a"
  batter: "#f3d596"
  dough: "#f7dfa8"
  piece: "#e9a04a"
  vegetable: "#e9a04a"
  protein: "#f5d595"
  fruit: "#d9445a"
  leaf: "#6cb84c"
  herb: "#3f9b3c"
  grain: "#fcf6e4"
  noodle: "#f7d582"
  pasta: "#f7d582"
  mash: "#f9e7b0"
  syrup: "#cf8228"
  jam: "#c4213f"
  paste: "#ead0a0"
  puree: "#dc4022"
  chocolate: "#4d2b1c"
  fat: "#dfbb35"

# The slug picks one scene. `vessel` colours bowls, `glaze` cookware, and `tint` the plates under pale food.
scenes:
  - { table: "#dff3e6", cloth: "#b4dfc4", vessel: "#ffffff", glaze: "#d9694a", tint: "#5f9ea0" }
  - { table: "#dff3e6", cloth: "#f6d9a8", vessel: "#27435f", glaze: "#27435f", tint: "#6f97c2" }
  - { table: "#fdebd2", cloth: "#f6cf9c", vessel: "#1f4d45", glaze: "#1f4d45", tint: "#6aa893" }
  - { table: "#fdebd2", cloth: "#b9d9cf", vessel: "#ffffff", glaze: "#3a7ca5", tint: "#7fa9c9" }
  - { table: "#fde3e0", cloth: "#f8bdb7", vessel: "#28303f", glaze: "#28303f", tint: "#4f6277" }
  - { table: "#fde3e0", cloth: "#f8bdb7", vessel: "#ffffff", glaze: "#3f8f85", tint: "#86b8a8" }
  - { table: "#ebe8fb", cloth: "#cec6f4", vessel: "#ffffff", glaze: "#4f54a0", tint: "#8e8fcf" }
  - { table: "#e0effa", cloth: "#b3d5ef", vessel: "#ffffff", glaze: "#2f6690", tint: "#5d8fbb" }
  - { table: "#e0effa", cloth: "#f7d3b0", vessel: "#2f6690", glaze: "#cf5b45", tint: "#47708f" }
  - { table: "#fcf4cf", cloth: "#f3df94", vessel: "#3f8f85", glaze: "#3f8f85", tint: "#62a59b" }
  - { table: "#d9f1f0", cloth: "#a8dbd8", vessel: "#ffffff", glaze: "#1f5f6b", tint: "#3f7f8a" }
  - { table: "#ecf3d8", cloth: "#cfe0a4", vessel: "#ffffff", glaze: "#7a3f5c", tint: "#6d9a83" }
