<g>
  <include part="table"/>
  <include part="lined-board"/>
  <repeat at="-64 -48 -18 1.25; 62 -52 14 1.25; -56 50 8 1.25">
    <include part="crescent-dumpling" main="{dough #e5a445 65}" crust="#c9782a"/>
  </repeat>
  <include part="side-salad" transform="translate(72 50)"/>
</g>
