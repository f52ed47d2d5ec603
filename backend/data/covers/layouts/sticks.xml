<g>
  <include part="table"/>
  <include part="lined-board"/>
  <repeat at="-104 0 -4; -72 -4 2; -40 4 -3; -8 -4 4; 26 0 6">
    <include part="stick"/>
  </repeat>
  <first>
    <include if-has="chocolate cocoa" part="ramekin" main="{chocolate}" transform="translate(90 40) scale(1.15)"/>
    <repeat at="64 0 6; 102 2 -2">
      <include part="stick"/>
    </repeat>
  </first>
</g>
