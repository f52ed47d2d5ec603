<g>
  <include part="table"/>
  <first>
    <include if-food="pasta|spaghetti" part="spoon"/>
    <include if-title="suppe|rishta|reshteh|sopa" part="spoon"/>
    <include part="chopsticks"/>
  </first>
  <include part="bowl" vessel="{glaze}"/>
  <include part="stew-surface"/>
  <include part="noodle-nest" main="{noodle +15}" transform="translate(-14 -12) scale(.86)"/>
  <scatter of="vegetable leaf pulse protein | piece" offset="3" limit="1" coverage="1" area="circle -66 44 36"/>
  <scatter of="vegetable leaf pulse protein | piece" offset="2" limit="1" coverage="1" area="circle 50 -58 40"/>
  <scatter of="vegetable leaf pulse protein | piece" offset="1" limit="1" coverage="1" area="circle -4 72 44"/>
  <scatter of="vegetable leaf pulse protein | piece" offset="0" limit="1" coverage="1" area="circle 64 22 50"/>
  <include part="garnish" transform="scale(.85)"/>
</g>
