<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <repeat at="-46 -4 -14; 48 10 16">
    <path d="M-46 -54H54V70Q54 104 4 104T-46 70z" fill="#2b2118" fill-opacity=".16"/>
    <path d="M-50 -58H50L47 66Q46 98 0 98T-47 66z" fill="{dough}"/>
    <path d="M50 -40L47 66Q46 98 0 98Q-30 98 -41 84Q20 44 50 -40" fill="{dough -7}"/>
    <path d="M-49 -10Q-24 34 6 42M50 -40Q20 44 -41 84" stroke="{dough -18}" stroke-width="2"/>
    <scatter shape="spot" colour="{dough #a85f22 65}" count="11" scale=".8" shadow="none" area="rect -42 -10 84 96"/>
    <ellipse cy="-58" rx="49" ry="42" fill="{blend -14}" stroke="{dough +25}" stroke-width="7"/>
    <scatter of="grain leaf" limit="2" coverage="1" max-extent="18" area="ellipse 0 -59 47 41"/>
    <scatter of="vegetable pulse protein cheese fruit egg fried_egg dal | piece" limit="4" coverage="1.1" max-extent="15" area="ellipse 0 -59 46 39"/>
    <scatter of="herb" count="3" max-extent="9" area="ellipse 0 -59 40 32"/>
  </repeat>
  <include part="props"/>
</g>
