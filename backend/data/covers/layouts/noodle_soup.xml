<g>
  <include part="table"/>
  <include part="chopsticks"/>
  <include part="bowl" vessel="{glaze}"/>
  <include part="stew-surface"/>
  <include part="noodle-nest" main="{noodle sauce 10}" transform="translate(-6 -4) scale(.74)"/>
  <clusters of="vegetable leaf pulse protein | piece" limit="5" radius="114" coverage=".72"/>
  <include part="garnish" transform="scale(.85)"/>
</g>
