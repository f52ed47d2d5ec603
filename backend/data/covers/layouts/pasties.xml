<g>
  <include part="table"/>
  <include part="lined-board"/>
  <repeat at="-64 -48 -18 1.25; 62 -52 14 1.25; -56 50 8 1.25">
    <include part="crescent-dumpling" main="{dough #e5a445 65}" crust="#c9782a"/>
  </repeat>
  <first>
    <include if-has="leaf vegetable fruit" part="side-salad" transform="translate(72 50)"/>
    <include part="crescent-dumpling" main="{dough #e5a445 65}" crust="#c9782a" transform="translate(70 54) rotate(-12) scale(1.15)"/>
  </first>
</g>
