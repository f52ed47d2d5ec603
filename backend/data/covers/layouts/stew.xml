<g>
  <include part="table"/>
  <random>
    <g>
      <include part="spoon"/>
      <include part="bowl"/>
    </g>
    <g>
      <rect x="-168" y="-32" width="336" height="64" rx="20" stroke="{glaze -8}" stroke-width="13" transform="rotate(-14)"/>
      <include part="bowl" vessel="{glaze}"/>
    </g>
  </random>
  <include part="stew-surface"/>
  <scatter of="grain" limit="1" count="130" coat="{sauce} 25" shadow="none" area="circle 0 0 112"/>
  <include part="stew-pieces"/>
  <include part="garnish"/>
  <include part="bread-side"/>
</g>
