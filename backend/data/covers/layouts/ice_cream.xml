<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="bowl" vessel="{tint}"/>
  <repeat at="-46 -32 0 1.55; 48 -28 0 1.55; 0 46 0 1.6">
    <circle cx="1.5" cy="3" r="35" fill="#2b2118" fill-opacity=".2"/>
    <include part="sphere" main="{blend +10}"/>
    <path d="M-20 4q14 10 34 -2M-8 -18q14 -2 22 8" stroke="{blend -8}" stroke-width="1.6"/>
  </repeat>
  <scatter of="fruit" limit="2" count="4" area="circle 0 0 60"/>
  <scatter of="nut chocolate herb seed" count="12" area="circle 0 0 84"/>
</g>
