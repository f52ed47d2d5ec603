<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="plate" main="{tint}"/>
  <repeat at="-4 -74; -72 -26; -50 56; 70 -30">
    <circle cx="3" cy="5" r="46" fill="#2b2118" fill-opacity=".18"/>
    <circle r="46" fill="{batter +60 -6}"/>
    <circle cx="-2" cy="-3" r="40" fill="{batter +78}"/>
    <scatter shape="dot" colour="{batter +30}" count="30" shadow="none" area="circle 0 0 40"/>
  </repeat>
  <include part="dipping-sauce" transform="translate(46 58) scale(1.35)"/>
  <scatter of="herb" count="4" area="circle 0 0 26"/>
</g>
