<g>
  <include part="table"/>
  <include part="utensil"/>
  <include part="plate" main="{tint}"/>
  <ring shape="flake" colour="{batter #c9823a 65}" radius="100" count="26" scale="1.8" shadow="none"/>
  <circle r="106" fill="{batter #eab04e 45}"/>
  <scatter shape="spot" colour="#b9722a" count="26" scale="1.5" shadow="none" area="circle 0 0 102"/>
  <first>
    <g if-title="okonomiyaki">
      <circle r="86" fill="#74391a"/>
      <path d="M-70 -34L-44 66L-40 -70L-8 80L-4 -80L28 74L32 -72L60 50L66 -40" stroke="#fff5d9" stroke-width="4.5"/>
    </g>
    <scatter of="piece" form="cooked" coverage=".34" max-extent="17" coat="#e9b35e 12" area="circle 0 0 100"/>
  </first>
  <include part="garnish"/>
  <include part="fried-egg"/>
  <include if-has="yogurt dark_sauce" part="dipping-sauce" transform="translate(112 96)"/>
</g>
