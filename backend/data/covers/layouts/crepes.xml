<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{tint}"/>
  <repeat at="-14 -50 -20; 0 10 -20 1.06">
    <rect x="-110" y="-20" width="226" height="54" rx="20" fill="#2b2118" fill-opacity=".16"/>
    <rect x="-112" y="-27" width="224" height="54" rx="18" fill="{batter #dc9a42 50}"/>
    <path d="M-100 -14H96" stroke="{batter +20}" stroke-width="12" stroke-opacity=".6"/>
    <path d="M-106 22Q0 -14 104 20" stroke="{batter #a85f22 65}" stroke-width="2"/>
    <scatter shape="spot" colour="#b46a26" count="20" scale=".8" shadow="none" area="rect -104 -24 204 48"/>
    <ellipse cx="105" rx="12" ry="25" fill="{blend -10}" stroke="{batter +20}" stroke-width="4"/>
  </repeat>
  <scatter of="fruit | piece" form="cooked" limit="3" coverage="1.2" max-extent="16" area="ellipse -22 88 44 32"/>
  <include part="dipping-sauce" transform="translate(62 72) scale(.92)"/>
</g>
