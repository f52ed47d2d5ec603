<g>
  <include part="table"/>
  <include part="utensil"/>
  <include part="plate" main="{vessel}"/>
  <repeat at="-30 -84 -14; 54 -54 24; -62 -30 -24; 36 -2 12; -66 28 -8; -30 78 14">
    <rect x="-42" y="-16" width="90" height="42" rx="21" fill="#2b2118" fill-opacity=".17"/>
    <rect x="-44" y="-20" width="88" height="40" rx="20" fill="#e2a244" stroke="#c47d2c" stroke-width="4"/>
    <path d="M-26 -8H22" stroke="#f0c46e" stroke-width="8"/>
    <scatter shape="crumb" colour="#c9802e" count="22" scale=".6" shadow="none" area="ellipse 0 0 42 18"/>
  </repeat>
  <include part="dipping-sauce" transform="translate(62 62)"/>
  <scatter of="herb" count="8" area="circle 0 0 112"/>
  <include part="props" transform="scale(-1 1)"/>
</g>
