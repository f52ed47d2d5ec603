<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <repeat at="-8 -3 -70; 3 -8 20; 8 3 110; -3 8 200">
    <path d="M0 4L-72 -92Q0 -142 72 -92z" fill="{blend -8}"/>
    <scatter of="piece grated" form="cooked" coverage="1.5" max-extent="13" area="ellipse 0 -100 70 26"/>
    <path d="M0 0L-66 -82Q0 -122 66 -82z" fill="{dough #e9b35e 35}" stroke="{dough -14}" stroke-width="3"/>
    <scatter shape="spot" colour="#b46a26" count="12" shadow="none" area="polygon 0 -6 -58 -80 0 -100 58 -80"/>
  </repeat>
  <include part="dipping-sauce" transform="translate(122 92)"/>
  <scatter of="herb" count="7" area="circle 0 0 100"/>
</g>
