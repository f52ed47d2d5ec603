<g>
  <include part="table"/>
  <include part="plate" main="{tint +45}"/>
  <include part="sweet-props"/>
  <repeat at="-78 0 -12; 0 -8; 78 0 12">
    <path d="M0 40V94" stroke="#dcb47c" stroke-width="15"/>
    <path d="M-28 52V-54A32 32 0 0 1 36 -54V52z" fill="#2b2118" fill-opacity=".17"/>
    <path d="M-29 44V-58A29 29 0 0 1 29 -58V44z" fill="{blend}" stroke="{blend -8}" stroke-width="6"/>
    <path d="M-11 -56V24M11 -56V24" stroke="{blend +25}" stroke-width="8"/>
    <scatter of="fruit nut chocolate" count="4" max-extent="8" coat="{blend} 25" shadow="none" area="rect -28 -72 56 112"/>
  </repeat>
</g>
