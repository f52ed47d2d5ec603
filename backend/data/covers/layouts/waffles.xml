<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{tint}"/>
  <repeat at="-30 -28 -16; 26 24 12">
    <rect x="-68" y="-66" width="144" height="144" rx="18" fill="#3a1d05" fill-opacity=".2"/>
    <rect x="-72" y="-72" width="144" height="144" rx="18" fill="{batter #e8ac50 55}"/>
    <repeat at="0 -48; 0 -16; 0 16; 0 48">
      <repeat at="-48 0; -16 0; 16 0; 48 0">
        <rect x="-12" y="-12" width="24" height="24" rx="4" fill="{batter #b46a26 75}"/>
        <rect x="-8" y="-8" width="20" height="20" rx="3" fill="{batter #d18d38 70}"/>
      </repeat>
    </repeat>
  </repeat>
  <first>
    <scatter if-has="vegetable" unless-has="fruit" of="piece" coverage=".9" coat="#d9913a 25" area="circle 28 22 58"/>
    <include part="sweet-topping" transform="translate(28 22) scale(.9)"/>
  </first>
  <scatter of="fruit | herb" count="4" area="circle -68 78 30"/>
</g>
